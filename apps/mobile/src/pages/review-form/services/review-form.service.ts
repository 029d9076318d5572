import type { ReviewInput } from '@city-guide/contract/guide/reviews';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { tagsChangedByPost } from '@/lib/discussion/post-tags';

export const { useSaveReviewMutation } = defineEndpoints(({ write }) => ({
  saveReview: write((body: ReviewInput) => call('PUT /reviews', { body }), {
    invalidatesTags: tagsChangedByPost,
  }),
}));
