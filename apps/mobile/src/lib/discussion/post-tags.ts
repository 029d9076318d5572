import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';

import { onSuccess, subjectTag, type Tag } from '../api/tags';

type PostTarget = CommentTarget | ReviewTarget;

export const tagsOfThread = (
  _data: unknown,
  _error: unknown,
  { targetType, targetId }: PostTarget,
): Tag[] => [subjectTag(targetType, targetId), 'Blocks'];

export const tagsChangedByPost = onSuccess(({ targetType, targetId }: PostTarget) => [
  subjectTag(targetType, targetId),
  'OwnReviews',
]);
