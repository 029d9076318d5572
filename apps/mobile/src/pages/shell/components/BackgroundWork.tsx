import { useEffect } from 'react';

import { useCityRefresh } from '@/hooks/useCity';
import { useSignedIn } from '@/hooks/useMember';
import { useFreshness } from '@/hooks/useFreshness';
import { sessionApi } from '@/lib/session/endpoints';
import { useEmergencyRefresh } from '@/pages/emergency';
import { useDraftPhotoSweep } from '@/pages/ads';
import { useNoticeDelivery } from '@/pages/notices';
import { useTicketWatch } from '@/pages/tickets';

import { preloadScreens } from '../business/preload-screens';

/** What the app keeps up to date on every screen. It draws nothing. */
export function BackgroundWork() {
  useCityRefresh();
  useEmergencyRefresh();
  useEffect(() => void preloadScreens().catch(() => {}), []);
  const me = sessionApi.useMeQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
  useFreshness(me, { visible: true });
  useNoticeDelivery();
  useTicketWatch();
  useDraftPhotoSweep();
  return null;
}
