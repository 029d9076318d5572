import { z } from 'zod';
import { textField } from '../common/fields';
import { pageQuerySchema } from '../common/paging';
import { postKeySchema } from '../common/repeats';
import { COMMENT_TARGETS } from './kinds';
import { guidePostSchema, targetIdSchema } from './posts';

const commentTargetSchema = z.strictObject({ targetType: z.enum(COMMENT_TARGETS), targetId: targetIdSchema });

export const commentInputSchema = commentTargetSchema.extend({
  text: textField({ min: 1, max: 1000, multiline: true }),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

/** With `key`, only the comment that the reader posted with it. */
export const commentsQuerySchema = commentTargetSchema.extend({
  ...pageQuerySchema.shape,
  key: postKeySchema,
});

export const commentSchema = guidePostSchema.extend({ targetType: z.enum(COMMENT_TARGETS) });
export type MemberComment = z.input<typeof commentSchema>;
