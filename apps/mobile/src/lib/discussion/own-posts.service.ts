import { guideBackend } from '../guide/guide-backend';
import { tagsChangedByPost } from './post-tags';
import { kindOfPost, type ThreadPost } from './thread-post';

export const { useDeleteOwnPostMutation } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    deleteOwnPost: build.mutation<void, ThreadPost>({
      query: (post) => ({ url: `/${kindOfPost(post)}s/${post.id}`, method: 'DELETE' }),
      invalidatesTags: tagsChangedByPost,
    }),
  }),
});
