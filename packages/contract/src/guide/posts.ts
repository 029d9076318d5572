import { z } from 'zod';
import { textField } from '../common/fields';
import { momentSchema } from '../common/moment';
import { MAX_ID_LENGTH } from '../common/paging';

export const targetIdSchema = textField({ min: 1, max: MAX_ID_LENGTH });

/** What comments and reviews have in common. Only its author still sees a `hidden` one. */
export const guidePostSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  userId: z.string(),
  authorName: z.string(),
  text: z.string(),
  status: z.enum(['visible', 'hidden']),
  createdAt: momentSchema,
});
export type GuidePost = z.input<typeof guidePostSchema>;
