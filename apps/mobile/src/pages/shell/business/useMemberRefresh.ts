import { useFreshness } from '@/hooks/useFreshness';
import { useSignedIn } from '@/hooks/useSignedIn';
import { memberApi } from '@/lib/member/member.service';

export function useMemberRefresh() {
  const me = memberApi.useMeQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
  useFreshness(me, { visible: true });
}
