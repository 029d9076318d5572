import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast';

import { useDeleteOwnPostMutation } from '../services/own-posts';
import { kindOfPost, type ThreadPost } from '../types/post';

export function usePostDeletion(post: ThreadPost) {
  const { t } = useTranslation('discussion');
  const [deletePost] = useDeleteOwnPostMutation();
  return async () => {
    await deletePost(post).unwrap();
    showToast(t(`${kindOfPost(post)}.deleted`));
  };
}
