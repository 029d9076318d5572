import { savedApi, setAdSaved } from '@/lib/ads/saved.service';
import { heartsOf } from '@/lib/member/hearts';

import { useSignedIn } from '../useSignedIn';

export function useAdHearts() {
  const saved = savedApi.useSavedAdIdsQuery(undefined, { skip: !useSignedIn() });
  return heartsOf(setAdSaved, saved.currentData?.ids);
}
