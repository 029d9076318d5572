import { useSignedIn } from '@/hooks/useMember';
import { noticesApi } from '@/lib/notices/notices.service';

export function useUnreadCount() {
  return noticesApi.useLatestNoticesQuery(undefined, { skip: !useSignedIn() }).currentData?.unread ?? 0;
}
