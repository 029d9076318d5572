import { savedApi } from '@/lib/ads/saved.service';
import { asMember } from '@/lib/member/as-member';
import { showFailure } from '@/lib/toast';

import { useSignedIn } from '../useMember';

export function useSavedAd(id: string) {
  const { saved } = savedApi.useSavedAdIdsQuery(undefined, {
    skip: !useSignedIn(),
    refetchOnMountOrArgChange: 15 * 60,
    selectFromResult: ({ currentData }) => ({ saved: currentData?.ids.includes(id) ?? false }),
  });
  const [setSaved] = savedApi.useSetAdSavedMutation();
  return { saved, toggle: () => asMember(() => setSaved({ id, saved: !saved }).unwrap().catch(showFailure)) };
}
