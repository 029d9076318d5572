import { useTranslation } from 'react-i18next';

import { useReporting } from '@/hooks/useReporting';
import { useSignedIn } from '@/hooks/useSignedIn';
import { useLiftBlockMutation } from '@/lib/member/reports.service';
import { offerUndo } from '@/lib/member/undo';
import { showFailure } from '@/lib/toast';

import { useBlockedMembersInfiniteQuery } from '../services/blocked.service';

export function useBlockedMembers() {
  const { t } = useTranslation('account');
  const [liftBlock] = useLiftBlockMutation();
  const { block } = useReporting();
  return {
    query: useBlockedMembersInfiniteQuery(undefined, {
      skip: !useSignedIn(),
      refetchOnMountOrArgChange: true,
    }),
    unblock: (memberId: string) =>
      liftBlock(memberId)
        .unwrap()
        .then(() => offerUndo(t('blocked.done'), () => block(memberId)), showFailure),
  };
}
