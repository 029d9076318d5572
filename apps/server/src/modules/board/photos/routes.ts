import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { invalid, notFound, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { memberOf } from '../../members/accounts/access';
import { PHOTO_KEY, photoView } from './addresses';
import { reencodePhoto } from './encoding';
import { storePhoto } from './upload';

// These bound the memory that uploads hold, and keep one member from taking all of it.
const UPLOADS_AT_ONCE = 64;
const UPLOADS_AT_ONCE_BY_MEMBER = 2 * PHOTO_LIMITS.perAd;

const tooLarge = () =>
  new Problem(
    413,
    'photo-too-large',
    say('refusals:photo.size', { megabytes: PHOTO_LIMITS.bytes / 2 ** 20 }),
  );

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > 2 * PHOTO_LIMITS.bytes) throw tooLarge();
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw invalid([{ path: 'file', message: say('refusals:photo.noFile') }]);
}

export const photoUploadRoute: Routes = async (api, context) => {
  await api.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 4, fieldSize: 1024 },
  });
  const uploaders: string[] = [];

  route(api, 'POST /photos', { access: 'poster', consumes: ['multipart/form-data'] }, async (request) => {
    const { id } = memberOf(request);
    const own = uploaders.filter((uploader) => uploader === id).length;
    if (uploaders.length >= UPLOADS_AT_ONCE || own >= UPLOADS_AT_ONCE_BY_MEMBER) {
      throw new Problem(429, 'rate-limit', say('refusals:photo.busy'));
    }
    uploaders.push(id);
    try {
      const files = await reencodePhoto(await readUpload(request));
      return photoView(await storePhoto(context, id, files));
    } finally {
      uploaders.splice(uploaders.indexOf(id), 1);
    }
  });
};

export const photoFiles: Routes = (app, { photos }) => {
  app.get('/photos/:key', { schema: { params: z.object({ key: z.string() }) } }, async (request, reply) => {
    const { key } = request.params;
    const bytes = PHOTO_KEY.test(key) && (await photos.get(key));
    if (!bytes) throw notFound('photo');
    return reply
      .type('image/jpeg')
      .headers({ 'cache-control': 'public, max-age=31536000, immutable', etag: `"${key}"` })
      .send(bytes);
  });
};
