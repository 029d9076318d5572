import { useTranslation } from 'react-i18next';

import { useDeleteOwnPostMutation } from '@/lib/discussion/discussion.service';
import { kindOfPost, reviewSlot, type ThreadPost } from '@/lib/discussion/thread-post';
import { dropFormDraft } from '@/lib/forms/form-drafts';
import { showToast } from '@/lib/toast';

import { useMember } from '../useMember';
import { useReporting } from '../useReporting';
import type { PostActions } from './discussion.types';

export function usePostDeletion() {
  const { t } = useTranslation('discussion');
  const [deletePost] = useDeleteOwnPostMutation();
  return async (post: ThreadPost) => {
    await deletePost(post).unwrap();
    if ('rating' in post) dropFormDraft(reviewSlot(post));
    showToast(t(`${kindOfPost(post)}.deleted`));
  };
}

export const usePostActions = (): PostActions => ({
  memberId: useMember()?.id,
  remove: usePostDeletion(),
  reporting: useReporting(),
});
