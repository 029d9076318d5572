import { useTranslation } from 'react-i18next';

import { useMember } from '@/hooks/useMember';
import { useSignedIn } from '@/hooks/useSignedIn';
import { asMember } from '@/lib/member/as-member';
import { deleteAccount } from '@/lib/member/sign-out';
import { showFailure, showToast } from '@/lib/toast';

import { useChangeMeMutation } from '../services/more.service';

export function useAccount() {
  const { t } = useTranslation('account');
  const member = useMember();
  const [changeMe, change] = useChangeMeMutation();

  return {
    member,
    isSignedIn: useSignedIn(),
    isEmployer: (change.isLoading ? change.originalArgs : member)?.isEmployer ?? false,
    setEmployer: (isEmployer: boolean) =>
      asMember(() => changeMe({ isEmployer }).unwrap().catch(showFailure)),
    async deleteAccount() {
      await deleteAccount();
      showToast(t('deletion.done'));
    },
  };
}

export type AccountControls = ReturnType<typeof useAccount>;
