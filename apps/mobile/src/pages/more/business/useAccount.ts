import { useTranslation } from 'react-i18next';

import { asMember, forgetSession, useMember, useSignedIn } from '@/hooks/useMember';
import { showFailure, showToast } from '@/lib/toast';

import { useChangeMeMutation, useDeleteMeMutation } from '../services/account';

export function useAccount() {
  const { t } = useTranslation('account');
  const member = useMember();
  const [changeMe, change] = useChangeMeMutation();
  const [deleteMe] = useDeleteMeMutation();

  return {
    member,
    isSignedIn: useSignedIn(),
    isEmployer: (change.isLoading ? change.originalArgs : member)?.isEmployer ?? false,
    setEmployer: (isEmployer: boolean) =>
      asMember(() => changeMe({ isEmployer }).unwrap().catch(showFailure)),
    async deleteAccount() {
      await deleteMe().unwrap();
      forgetSession();
      showToast(t('deletion.done'));
    },
  };
}

export type AccountControls = ReturnType<typeof useAccount>;
