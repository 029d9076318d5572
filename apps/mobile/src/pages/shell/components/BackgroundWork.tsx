import { useEffect } from 'react';

import { useEmergencyRefresh } from '@/hooks/guide/useEmergencyRefresh';
import { useTicketWatch } from '@/hooks/tickets/useTicket';

import { preloadScreens } from '../business/preload-screens';
import { useCityRefresh } from '../business/useCityRefresh';
import { useDraftPhotoSweep } from '../business/useDraftPhotoSweep';
import { useMemberRefresh } from '../business/useMemberRefresh';
import { useNoticeDelivery } from '../business/useNoticeDelivery';
import { useStrandedPhotos } from '../business/useStrandedPhotos';
import { useTextsRefresh } from '../business/useTextsRefresh';
import { useTokenRevocation } from '../business/useTokenRevocation';

/** What the app keeps up to date on every screen. It draws nothing. */
export function BackgroundWork() {
  useCityRefresh();
  useTextsRefresh();
  useEmergencyRefresh();
  useEffect(() => preloadScreens(), []);
  useMemberRefresh();
  useNoticeDelivery();
  useTicketWatch();
  useDraftPhotoSweep();
  useStrandedPhotos();
  useTokenRevocation();
  return null;
}
