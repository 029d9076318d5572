import type { Notice } from '@city-guide/contract/board/notices';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { savedApi } from '@/lib/ads/saved.service';

import { useMarkNoticesReadMutation, useNoticesInfiniteQuery } from '../services/inbox.service';

export function useInbox() {
  const notices = useNoticesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [markRead] = useMarkNoticesReadMutation();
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
