import type { Page } from '@city-guide/contract/common/paging';
import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { MemberReview, OwnReview, ReviewInput } from '@city-guide/contract/guide/reviews';

import { cursorPaging } from '../api/backend';
import { guideBackend, pagedRequest } from '../guide/guide-backend';
import { tagsChangedByPost, tagsOfThread } from './post-tags';

export const { useReviewThreadInfiniteQuery, useOwnReviewsInfiniteQuery, useSaveReviewMutation } =
  guideBackend.injectEndpoints({
    endpoints: (build) => ({
      reviewThread: build.infiniteQuery<Page<MemberReview>, ReviewTarget, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: pagedRequest('/reviews'),
        providesTags: tagsOfThread,
      }),
      ownReviews: build.infiniteQuery<Page<OwnReview>, Partial<ReviewTarget>, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: pagedRequest('/me/reviews'),
        providesTags: ['OwnReviews'],
      }),
      saveReview: build.mutation<MemberReview, ReviewInput>({
        query: (data) => ({ url: '/reviews', method: 'PUT', data }),
        invalidatesTags: tagsChangedByPost,
      }),
    }),
  });
