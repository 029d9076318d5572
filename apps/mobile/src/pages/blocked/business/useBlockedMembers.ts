import { useTranslation } from 'react-i18next';

import { useSignedIn } from '@/hooks/useSignedIn';
import { useLiftBlockMutation } from '@/lib/member/reports.service';
import { showFailure, showToast } from '@/lib/toast';

import { useBlockedMembersInfiniteQuery } from '../services/blocked.service';

export function useBlockedMembers() {
  const { t } = useTranslation('account');
  const [liftBlock] = useLiftBlockMutation();
  return {
    query: useBlockedMembersInfiniteQuery(undefined, {
      skip: !useSignedIn(),
      refetchOnMountOrArgChange: true,
    }),
    unblock: (memberId: string) =>
      liftBlock(memberId)
        .unwrap()
        .then(() => showToast(t('blocked.done')), showFailure),
  };
}
