import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { DAY, SECOND } from '@city-guide/contract/common/durations';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { notFound, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { memberOf } from '../../members/accounts/access';
import { PHOTO_KEY, photoView } from './addresses';
import { reencodePhoto } from './encoding';
import { receiveUpload } from './receiving';
import { storePhoto } from './upload';
import { createUploadPlaces } from './upload-places';
import { isValidPass, isWithheld } from './withholding';

const busy = () =>
  Object.assign(new Problem(429, 'rate-limit', say('refusals:photo.busy')), { retryAfterSeconds: 1 });

export const photoUploadRoute: Routes = async (api, context) => {
  await api.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 4, fieldSize: 1024 },
  });
  const places = createUploadPlaces();

  route(api, 'POST /photos', { access: 'poster', consumes: ['multipart/form-data'] }, async (request) => {
    const { id } = memberOf(request);
    const place = places.take(id);
    if (!place) throw busy();
    try {
      const upload = await receiveUpload(request, place);
      if (!upload) throw busy();
      return photoView(await storePhoto(context, id, await reencodePhoto(upload)));
    } finally {
      places.giveBack(place);
    }
  });
};

export const photoFiles: Routes = (app, context) => {
  const schema = {
    params: z.object({ key: z.string() }),
    querystring: z.object({ pass: z.string().optional() }),
  };

  app.get('/photos/:key', { schema }, async ({ params: { key }, query: { pass } }, reply) => {
    const id = PHOTO_KEY.exec(key)?.[1];
    const isShown = id && ((pass && isValidPass(context, id, pass)) || !(await isWithheld(context.db, id)));
    const bytes = isShown && (await context.photos.get(key));
    if (!bytes) throw notFound('photo');
    return reply
      .type('image/jpeg')
      .headers({
        'cache-control': `${pass ? 'private' : 'public'}, max-age=${DAY / SECOND}, immutable`,
        etag: `"${key}"`,
      })
      .send(bytes);
  });
};
