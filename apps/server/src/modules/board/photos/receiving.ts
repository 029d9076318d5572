import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { SECOND } from '@city-guide/contract/common/durations';
import type { FastifyRequest } from 'fastify';
import { once } from 'node:events';
import { addAbortSignal } from 'node:stream';
import { invalid, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { UploadPlace } from './upload-places';

const LONGEST_SILENCE_MS = 15 * SECOND;

const tooLarge = () =>
  new Problem(
    413,
    'photo-too-large',
    say('refusals:photo.size', { megabytes: PHOTO_LIMITS.bytes / 2 ** 20 }),
  );

async function readFile(request: FastifyRequest, signal: AbortSignal): Promise<Buffer> {
  if (Number(request.headers['content-length']) > 2 * PHOTO_LIMITS.bytes) throw tooLarge();
  try {
    // The parser would wait for ever on a request that was dropped before it began.
    const part = request.raw.destroyed ? undefined : await request.file();
    if (part?.fieldname === 'file') {
      addAbortSignal(signal, part.file);
      return await part.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw invalid([{ path: 'file', message: say('refusals:photo.noFile') }]);
}

/** The uploaded file, or nothing if its sender fell silent or lost the place. */
export async function receiveUpload(
  request: FastifyRequest,
  place: UploadPlace,
): Promise<Buffer | undefined> {
  const { raw } = request;
  const { signal } = place.stop;
  raw.setTimeout(LONGEST_SILENCE_MS, () => place.stop.abort());
  const stopped = once(signal, 'abort').then(() => void raw.unpipe().resume());
  try {
    return await Promise.race([stopped, readFile(request, signal)]);
  } finally {
    place.isArriving = false;
    raw.removeAllListeners('timeout').socket?.setTimeout(0);
  }
}
