import { useCityRefresh } from '@/hooks/useCity';
import { useSignedIn } from '@/hooks/useMember';
import { useFreshness } from '@/hooks/useFreshness';
import { sessionApi } from '@/lib/session/endpoints';

/** What the app keeps up to date on every screen. It draws nothing. */
export function BackgroundWork() {
  useCityRefresh();
  const me = sessionApi.useMeQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
  useFreshness(me, { visible: true });
  return null;
}
