import { z } from 'zod';
import { blankable, textField } from '../common/fields';
import { momentSchema } from '../common/moment';
import { pageQuerySchema } from '../common/paging';

export const newsQuerySchema = pageQuerySchema.extend({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
});

export const storySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrls: z.array(z.string()),
  publishedAt: momentSchema,
  commentCount: z.number(),
});
export type StorySummary = z.input<typeof storySummarySchema>;

export const storySchema = storySummarySchema.extend({ body: z.string(), url: z.string().nullable() });
export type NewsStory = z.input<typeof storySchema>;

const reason = textField({ min: 1, max: 500, multiline: true });

export const hideStorySchema = z.object({ reason });
export const showStorySchema = z.object({ reason: blankable(reason) });
