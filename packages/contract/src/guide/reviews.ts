import { z } from 'zod';
import { textField } from '../common/fields';
import { momentSchema } from '../common/moment';
import { pageQuerySchema } from '../common/paging';
import { say } from '../texts/translator';
import { REVIEW_LENGTH, REVIEW_TARGETS } from './kinds';
import { guidePostSchema, targetIdSchema } from './posts';

const reviewTargetSchema = z.strictObject({ targetType: z.enum(REVIEW_TARGETS), targetId: targetIdSchema });

export const reviewInputSchema = reviewTargetSchema.extend({
  rating: z
    .int({ error: () => say('faults:rating') })
    .min(1)
    .max(5),
  text: textField({ ...REVIEW_LENGTH, multiline: true }),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewsQuerySchema = reviewTargetSchema.extend(pageQuerySchema.shape);
export const ownReviewsQuerySchema = reviewsQuerySchema.partial();

/** Over the visible reviews of members in good standing. With none, both are 0. */
export const ratingSchema = z.object({ ratingAvg: z.number(), ratingCount: z.number() });
export type Rating = z.input<typeof ratingSchema>;

export const reviewSchema = guidePostSchema.extend({
  targetType: z.enum(REVIEW_TARGETS),
  /** A review that replaces a hidden one is `pending` until a moderator has read it. */
  status: z.enum(['visible', 'hidden', 'pending']),
  rating: z.number(),
  revision: z.number(),
  updatedAt: momentSchema,
});
export type MemberReview = z.input<typeof reviewSchema>;

/** `targetName` is null once the guide no longer lists the place or event. */
export const ownReviewSchema = reviewSchema.extend({ targetName: z.string().nullable() });
export type OwnReview = z.input<typeof ownReviewSchema>;
