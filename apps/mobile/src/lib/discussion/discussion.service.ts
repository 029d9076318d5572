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
  useAddCommentMutation,
  useDeleteOwnPostMutation,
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
  addComment: write((body: CommentInput) => call('POST /comments', { body }), {
    invalidatesTags: tagsChangedByPost,
  }),
  deleteOwnPost: write((post: ThreadPost) => call(DELETIONS[kindOfPost(post)], { id: post.id }), {
    invalidatesTags: tagsChangedByPost,
  }),
}));
