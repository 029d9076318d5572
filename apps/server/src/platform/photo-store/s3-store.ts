import { MINUTE } from '@city-guide/contract/common/durations';
import { AwsClient } from 'aws4fetch';
import { DomUtils, parseDocument } from 'htmlparser2';
import retry from 'p-retry';
import type { PhotoStore } from '../context';
import { newId } from '../ids';
import { Problem } from '../problem';
import type { Settings } from '../settings';
import { say } from '../texts';

const TIMEOUT_MS = 8000;

class StoreError extends Error {
  /** S3's own name for the cause. One status stands for several. */
  readonly code: string;

  constructor(
    method: string,
    readonly status: number,
    body: Buffer,
  ) {
    const xml = parseDocument(body.toString(), { xmlMode: true });
    const code = DomUtils.textContent(DomUtils.getElementsByTagName('Code', xml));
    super(`S3_URL answered ${method} with ${status} ${code}`);
    this.code = code;
  }
}

const hasCode = (error: unknown, code: string) => error instanceof StoreError && error.code === code;

const mayPass = (error: Error) =>
  !(error instanceof StoreError) || error.status >= 500 || error.status === 429;

function unavailable(cause: unknown): never {
  const message = say('refusals:server.noPhotoStore');
  throw Object.assign(new Problem(503, 'photo-store-unavailable', message), { cause });
}

export function createS3Store(bucketUrl: string, settings: Settings): PhotoStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    // Its own retries leave out a broken connection.
    retries: 0,
  });

  function send(method: 'GET' | 'PUT' | 'DELETE', key: string, content?: Uint8Array) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const body = content && new Uint8Array(content);
    async function attempt() {
      const reply = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, { method, body, signal });
      const bytes = Buffer.from(await reply.arrayBuffer());
      if (!reply.ok) throw new StoreError(method, reply.status, bytes);
      return bytes;
    }
    return retry(attempt, { retries: 2, minTimeout: 50, signal, shouldRetry: ({ error }) => mayPass(error) });
  }

  let provenAt = -Infinity;
  /** Fails unless an object that is known to be there can be read. */
  async function proveReading() {
    if (performance.now() - provenAt < MINUTE) return;
    const key = `probe-${newId()}`;
    await send('PUT', key, Buffer.from(key));
    await send('GET', key).finally(() => send('DELETE', key));
    provenAt = performance.now();
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes).catch(unavailable)),
    get: (key) =>
      send('GET', key).catch(async (error) => {
        // Without s3:ListBucket, AWS denies access to a missing key just as to a forbidden one.
        if (hasCode(error, 'AccessDenied')) await proveReading().catch(unavailable);
        else if (!hasCode(error, 'NoSuchKey')) unavailable(error);
        return undefined;
      }),
    async remove(key) {
      await send('DELETE', key).catch((error) => hasCode(error, 'NoSuchKey') || unavailable(error));
    },
  };
}
