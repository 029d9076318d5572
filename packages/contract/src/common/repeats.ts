import { z } from 'zod';
import { MAX_ID_LENGTH, pageQuerySchema } from './paging';

/** Names one intention to post, however often its request is sent. */
export const postKeySchema = z.string().max(200).optional();

export const keyHeadersSchema = z.looseObject({ 'idempotency-key': postKeySchema });

/** A member's own posts, or only the one with this id, or the one that this key made. */
export const ownPostsQuerySchema = pageQuerySchema.extend({
  id: z.string().max(MAX_ID_LENGTH).optional(),
  key: postKeySchema,
});

/** The revision that a change was made on, or 0 for none. Left out, the change is saved whatever is stored. */
export const seenQuerySchema = z.object({ revision: z.coerce.number<number>().int().min(0).optional() });
