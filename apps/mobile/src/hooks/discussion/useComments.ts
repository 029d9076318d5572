import type { CommentTarget } from '@city-guide/contract/guide/kinds';

import {
  addComment,
  findOwnComment,
  useCommentThreadInfiniteQuery,
} from '@/lib/discussion/discussion.service';
import { send } from '@/lib/store/send';

import type { Comments } from './discussion.types';
import { usePostActions } from './usePostActions';

export function useComments(target: CommentTarget): Comments {
  return {
    target,
    query: useCommentThreadInfiniteQuery(target),
    actions: usePostActions(),
    find: (by) => send(findOwnComment, { ...target, ...by }).unwrap(),
    send: (comment, key) => send(addComment, { ...comment, key }).unwrap(),
  };
}
