import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { photoSchema } from '@city-guide/contract/board/views';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../../platform/module';
import { invalid, notFound, Problem } from '../../../platform/problem';
import { memberOf } from '../../members/accounts/access';
import { PHOTO_KEY, photoView } from './addresses';
import { reencodePhoto } from './encoding';
import { storePhoto } from './upload';

// These bound the memory that uploads hold, and keep one member from taking all of it.
const UPLOADS_AT_ONCE = 64;
const UPLOADS_AT_ONCE_BY_MEMBER = 2 * PHOTO_LIMITS.perAd;

const tooLarge = () =>
  new Problem(413, 'photo-too-large', `A photo can be up to ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`);

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > 2 * PHOTO_LIMITS.bytes) throw tooLarge();
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw invalid([{ path: 'file', message: 'Send one whole picture as the multipart field "file"' }]);
}

export const photoUploadRoute: Routes = async (app, context) => {
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 4, fieldSize: 1024 },
  });
  const uploaders: string[] = [];

  app.post(
    '/photos',
    {
      config: { access: 'poster' },
      schema: {
        summary: 'Upload a JPEG or PNG as the multipart field "file"',
        consumes: ['multipart/form-data'],
        response: { 201: photoSchema },
      },
    },
    async (request, reply) => {
      const { id } = memberOf(request);
      const own = uploaders.filter((uploader) => uploader === id).length;
      if (uploaders.length >= UPLOADS_AT_ONCE || own >= UPLOADS_AT_ONCE_BY_MEMBER) {
        throw new Problem(429, 'rate-limit', 'Too many photos are being uploaded. Try again in a moment.');
      }
      uploaders.push(id);
      try {
        const files = await reencodePhoto(await readUpload(request));
        return reply.code(201).send(photoView(await storePhoto(context, id, files)));
      } finally {
        uploaders.splice(uploaders.indexOf(id), 1);
      }
    },
  );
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
