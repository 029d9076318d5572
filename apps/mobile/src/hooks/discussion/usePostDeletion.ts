import { useTranslation } from 'react-i18next';

import { useDeleteOwnPostMutation } from '@/lib/discussion/own-posts.service';
import { kindOfPost, type ThreadPost } from '@/lib/discussion/thread-post';
import { showToast } from '@/lib/toast';

export function usePostDeletion(post: ThreadPost) {
  const { t } = useTranslation('discussion');
  const [deletePost] = useDeleteOwnPostMutation();
  return async () => {
    await deletePost(post).unwrap();
    showToast(t(`${kindOfPost(post)}.deleted`));
  };
}
