import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { MINUTE } from '@city-guide/contract/common/durations';
import { subDays } from 'date-fns/subDays';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useFormat } from '@/hooks/useCity';
import { useFreshness } from '@/hooks/useFreshness';
import { useSignedIn } from '@/hooks/useSignedIn';
import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { pageItems } from '@/lib/api/paging';
import { describeNotice } from '@/lib/notices/describe-notice';
import { noticesApi } from '@/lib/notices/notices.service';
import { pushGateway } from '@/lib/push/local-gateway';
import { useAppDispatch } from '@/lib/store';
import { keptValue } from '@/lib/store/kept-value';
import { saveOwnTickets } from '@/lib/tickets/tickets.service';

const POLL_MS = MINUTE;
const MOST_AT_ONCE = 3;

const lastRaised = keptValue('member', 'last-raised-notice');

function useNewNotices(signedIn: boolean) {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const latest = noticesApi.useLatestNoticesQuery(undefined, {
    skip: !signedIn,
    pollingInterval: POLL_MS,
    refetchOnMountOrArgChange: true,
  });
  useFreshness(latest, { visible: true, maxAgeMs: POLL_MS });
  const notices = latest.currentData?.items;

  useEffect(() => {
    if (!notices) return;
    const since = lastRaised.get();
    lastRaised.set(Math.max(since ?? 0, ...notices.map(({ id }) => id)));
    // What was waiting before this device signed in is in the inbox, and is not news.
    const fresh = since === null ? [] : notices.filter(({ id, isRead }) => id > since && !isRead);
    for (const notice of fresh.slice(0, MOST_AT_ONCE)) void pushGateway.raise(describeNotice(notice, format));
    if (fresh.length > 0) dispatch(ownAdsApi.util.invalidateTags(['OwnAds', 'SavedSearches']));
    if (fresh.some(({ targetType }) => targetType === 'ticket')) void dispatch(saveOwnTickets());
  }, [notices, format, dispatch]);
}

function useExpiryReminders(signedIn: boolean) {
  const format = useFormat();
  const options = { skip: !signedIn };
  const ads = ownAdsApi.useOwnAdsInfiniteQuery('current', options).currentData;
  const wanted = noticesApi.useWantedNoticesQuery(undefined, options).currentData;

  useEffect(() => {
    if (!ads || !wanted) return;
    const reminders = (wanted.expiry ? pageItems(ads) : []).flatMap(({ id, title, status, expiresAt }) => {
      const at = status === 'active' && expiresAt && subDays(expiresAt, BOARD_LIMITS.reminderDays);
      if (!at || at.getTime() <= Date.now()) return [];
      const message = describeNotice(
        { kind: 'expiring', targetType: 'ad', targetId: id, subject: title },
        format,
      );
      return { ...message, at: at.toISOString() };
    });
    void pushGateway.remind(reminders);
  }, [ads, wanted, format]);
}

/** Turns the member's notices into notifications, and a tapped notification into its screen. */
export function useNoticeDelivery() {
  const signedIn = useSignedIn();
  useNewNotices(signedIn);
  useExpiryReminders(signedIn);

  useEffect(() => {
    if (signedIn) return pushGateway.onMessage(({ path }) => router.navigate(path as Href));
    void pushGateway.unregister();
  }, [signedIn]);
}
