import { z } from 'zod';
import { textField } from '../common/fields';
import { momentSchema } from '../common/moment';

export const targetIdSchema = textField({ min: 1, max: 100 });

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
