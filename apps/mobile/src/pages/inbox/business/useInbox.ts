import type { Notice } from '@city-guide/contract/board/notices';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { savedApi } from '@/lib/ads/saved.service';
import { noticesApi } from '@/lib/notices/notices.service';

export function useInbox() {
  const notices = noticesApi.useNoticesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [markRead] = noticesApi.useMarkNoticesReadMutation();
  const [markSearchSeen] = savedApi.useMarkSearchSeenMutation();
  const page = notices.currentData?.pages[0];
  const newestUnread = page?.unread ? page.items[0]?.id : undefined;

  useEffect(() => {
    if (newestUnread !== undefined) void markRead(newestUnread);
  }, [newestUnread, markRead]);

  function open({ targetType, targetId }: Notice, path: string) {
    if (targetType !== 'saved-search') return router.push(path as Href);
    void markSearchSeen(targetId);
    router.dismissTo(path as Href);
  }

  return { notices, open };
}
