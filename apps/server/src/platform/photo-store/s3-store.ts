import { AwsClient } from 'aws4fetch';
import type { PhotoStore } from '../context';
import { Problem } from '../problem';
import type { Settings } from '../settings';
import { say } from '../texts';

const TIMEOUT_MS = 8000;

export function createS3Store(bucketUrl: string, settings: Settings): PhotoStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    retries: 2,
  });

  async function send(method: 'GET' | 'PUT' | 'DELETE', key: string, body?: Uint8Array) {
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const reply = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, {
        method,
        body: body && new Uint8Array(body),
        signal,
      });
      const bytes = Buffer.from(await reply.arrayBuffer());
      if (reply.ok) return bytes;
      if (reply.status === 404 && method !== 'PUT') return undefined;
      throw new Error(`The photo store answered ${reply.status} to ${method}`);
    } catch (cause) {
      const message = say('refusals:server.noPhotoStore');
      throw Object.assign(new Problem(503, 'photo-store-unavailable', message), { cause });
    }
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}
