import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { ReviewInput } from '@city-guide/contract/guide/reviews';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { tagsChangedByPost } from '@/lib/discussion/post-tags';

export const { findOwnReview, saveReview } = defineEndpoints(({ write }) => ({
  findOwnReview: write((query: ReviewTarget) => call('GET /me/reviews', { query })),
  saveReview: write(
    ({ revision, ...body }: ReviewInput & { revision: number }) =>
      call('PUT /reviews', { body, query: { revision } }),
    { invalidatesTags: tagsChangedByPost },
  ),
})).endpoints;
