import { useEffect } from 'react';

import { useCityRefresh } from '@/hooks/useCity';
import { useSignedIn } from '@/hooks/useMember';
import { useFreshness } from '@/hooks/useFreshness';
import { sessionApi } from '@/lib/session/endpoints';
import { useEmergencyRefresh } from '@/pages/emergency';
import { useDraftPhotoSweep } from '@/pages/ads';
import { useNoticeDelivery } from '@/pages/notices';

/** What the app keeps up to date on every screen. It draws nothing. */
export function BackgroundWork() {
  useCityRefresh();
  useEmergencyRefresh();
  // A browser fetches each screen's code on first use, which for this one may be with no network.
  useEffect(() => void import('@/app/emergency').catch(() => {}), []);
  const me = sessionApi.useMeQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
  useFreshness(me, { visible: true });
  useNoticeDelivery();
  useDraftPhotoSweep();
  return null;
}
