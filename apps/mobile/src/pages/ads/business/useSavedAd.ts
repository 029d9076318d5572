import { asMember, useSignedIn } from '@/hooks/useMember';
import { showFailure } from '@/lib/toast';

import { savedApi } from '../services/saved';

export function useSavedAd(id: string) {
  const { saved } = savedApi.useSavedAdIdsQuery(undefined, {
    skip: !useSignedIn(),
    refetchOnMountOrArgChange: 15 * 60,
    selectFromResult: ({ currentData }) => ({ saved: currentData?.ids.includes(id) ?? false }),
  });
  const [setSaved] = savedApi.useSetAdSavedMutation();
  return { saved, toggle: () => asMember(() => setSaved({ id, saved: !saved }).unwrap().catch(showFailure)) };
}
