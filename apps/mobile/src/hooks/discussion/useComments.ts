import type { CommentTarget } from '@city-guide/contract/guide/kinds';

import { useAddCommentMutation, useCommentThreadInfiniteQuery } from '@/lib/discussion/discussion.service';

import type { Comments } from './discussion.types';
import { usePostActions } from './usePostActions';

export function useComments(target: CommentTarget): Comments {
  const [add, { isLoading: isAdding }] = useAddCommentMutation();
  return { target, query: useCommentThreadInfiniteQuery(target), actions: usePostActions(), add, isAdding };
}
