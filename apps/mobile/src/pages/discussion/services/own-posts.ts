import { guideBackend } from '@/lib/guide/guide-backend';

import { kindOfPost, type ThreadPost } from '../types/post';
import { tagsChangedByPost } from './post-tags';

export const { useDeleteOwnPostMutation } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    deleteOwnPost: build.mutation<void, ThreadPost>({
      query: (post) => ({ url: `/${kindOfPost(post)}s/${post.id}`, method: 'DELETE' }),
      invalidatesTags: tagsChangedByPost,
    }),
  }),
});
