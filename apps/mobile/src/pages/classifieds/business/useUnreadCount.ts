import { useSignedIn } from '@/hooks/useSignedIn';
import { noticesApi } from '@/lib/notices/notices.service';

export function useUnreadCount() {
  return noticesApi.useLatestNoticesQuery(undefined, { skip: !useSignedIn() }).currentData?.unread ?? 0;
}
