import { z } from 'zod';
import { cursorSchema, momentSchema } from '../common/paging';

export const newsQuerySchema = z.strictObject({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  cursor: cursorSchema,
});

export const storySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrls: z.array(z.string()),
  publishedAt: momentSchema,
  commentCount: z.number(),
});
export type StorySummary = z.infer<typeof storySummarySchema>;

export const storySchema = storySummarySchema.extend({ body: z.string(), url: z.string().nullable() });
export type NewsStory = z.infer<typeof storySchema>;
