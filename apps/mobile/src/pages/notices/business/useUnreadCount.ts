import { useSignedIn } from '@/hooks/useMember';

import { noticesApi } from '../services/notices';

export function useUnreadCount() {
  return noticesApi.useLatestNoticesQuery(undefined, { skip: !useSignedIn() }).currentData?.unread ?? 0;
}
