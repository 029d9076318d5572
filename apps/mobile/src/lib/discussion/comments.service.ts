import type { Page } from '@city-guide/contract/common/paging';
import type { CommentInput, MemberComment } from '@city-guide/contract/guide/comments';
import type { CommentTarget } from '@city-guide/contract/guide/kinds';

import { cursorPaging } from '../api/backend';
import { guideBackend, pagedRequest } from '../guide/guide-backend';
import { tagsChangedByPost, tagsOfThread } from './post-tags';

export const { useCommentThreadInfiniteQuery, useAddCommentMutation } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    commentThread: build.infiniteQuery<Page<MemberComment>, CommentTarget, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/comments'),
      providesTags: tagsOfThread,
    }),
    addComment: build.mutation<MemberComment, CommentInput>({
      query: (data) => ({ url: '/comments', method: 'POST', data }),
      invalidatesTags: tagsChangedByPost,
    }),
  }),
});
