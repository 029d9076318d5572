import type { CommentInput } from '@city-guide/contract/guide/comments';
import type { CommentTarget, ReviewTarget } from '@city-guide/contract/guide/kinds';

import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { refreshSubject, tagsChangedByPost, tagsOfThread } from './post-tags';
import { kindOfPost, type ThreadPost } from './thread-post';

const DELETIONS = { comment: 'DELETE /comments/:id', review: 'DELETE /reviews/:id' } as const;

export const {
  useCommentThreadInfiniteQuery,
  useReviewThreadInfiniteQuery,
  useOwnReviewsInfiniteQuery,
  useDeleteOwnPostMutation,
  endpoints: { addComment, findOwnComment },
} = defineEndpoints(({ list, write }) => ({
  commentThread: list((query: CommentTarget) => call('GET /comments', { query }), {
    providesTags: tagsOfThread,
    onQueryStarted: refreshSubject,
  }),
  reviewThread: list((query: ReviewTarget) => call('GET /reviews', { query }), {
    providesTags: tagsOfThread,
    onQueryStarted: refreshSubject,
  }),
  ownReviews: list((query: Partial<ReviewTarget>) => call('GET /me/reviews', { query }), {
    providesTags: ['OwnReviews'],
  }),
  findOwnComment: write((query: CommentTarget & { key?: string }) => call('GET /comments', { query }), {
    // One that turns up was posted without the thread hearing of it.
    invalidatesTags: (found, error, target) =>
      found?.items.length ? tagsChangedByPost(found, error, target) : [],
  }),
  addComment: write(
    ({ key, ...body }: CommentInput & { key: string }) =>
      call('POST /comments', { body, headers: { 'idempotency-key': key } }),
    {
      invalidatesTags: tagsChangedByPost,
    },
  ),
  deleteOwnPost: write((post: ThreadPost) => call(DELETIONS[kindOfPost(post)], { id: post.id }), {
    invalidatesTags: tagsChangedByPost,
  }),
}));
