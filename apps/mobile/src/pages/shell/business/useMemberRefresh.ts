import { useFreshness } from '@/hooks/useFreshness';
import { useSignedIn } from '@/hooks/useSignedIn';
import { savedApi } from '@/lib/ads/saved.service';
import { memberApi } from '@/lib/member/member.service';

export function useMemberRefresh() {
  const me = memberApi.useMeQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
  useFreshness(me, { visible: true });
  // Hearts are on many screens, so their list is kept fresh here, once.
  useFreshness(savedApi.useSavedAdIdsQuery(undefined, { skip: !useSignedIn() }), { visible: true });
}
