import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';

import { onChangedReply } from '../api/lifecycle';
import { onSuccess, subjectTag, type Tag } from '../api/tags';

type PostTarget = CommentTarget | ReviewTarget;

const threadTag = ({ targetType, targetId }: Record<keyof PostTarget, string>): Tag => ({
  type: 'Thread',
  id: `${targetType}:${targetId}`,
});

export const tagsOfThread = (
  _data: unknown,
  _error: unknown,
  { targetType, targetId }: PostTarget,
): Tag[] => [threadTag({ targetType, targetId }), 'Blocks'];

export const tagsChangedByPost = onSuccess(({ targetType, targetId }: PostTarget) => [
  subjectTag(targetType, targetId),
  threadTag({ targetType, targetId }),
  'OwnReviews',
]);

/** For a thread's `onQueryStarted`: when it has changed, so has its subject's rating or count. */
export const refreshSubject = onChangedReply(({ targetType, targetId }: PostTarget) => [
  subjectTag(targetType, targetId),
]);
