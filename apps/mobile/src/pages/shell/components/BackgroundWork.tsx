import { useEffect } from 'react';

import { useEmergencyRefresh } from '@/hooks/guide/useEmergencyRefresh';
import { useTicketWatch } from '@/hooks/tickets/useTicket';
import { useCityRefresh } from '@/hooks/useCity';
import { useFreshness } from '@/hooks/useFreshness';
import { useSignedIn } from '@/hooks/useMember';
import { useDraftPhotoSweep } from '@/lib/drafts/drafts';
import { sessionApi } from '@/lib/member/member.service';

import { preloadScreens } from '../business/preload-screens';
import { useNoticeDelivery } from '../business/useNoticeDelivery';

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
