import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';

import { subjectTag } from '../guide/guide-backend';

export type PostTarget = CommentTarget | ReviewTarget;

export const tagsOfThread = (_data: unknown, _error: unknown, { targetType, targetId }: PostTarget) => [
  subjectTag(targetType, targetId),
  'Blocks' as const,
];

export const tagsChangedByPost = (_data: unknown, error: unknown, { targetType, targetId }: PostTarget) =>
  error ? [] : [subjectTag(targetType, targetId), 'OwnReviews' as const];
