import { useMember, useSignedIn } from '@/hooks/useMember';
import { useRouteTab } from '@/hooks/useRouteTab';
import { jobsApi } from '@/lib/jobs/jobs.service';
import type { JobKind } from '@/lib/jobs/jobs.types';

export function useOwnPosts() {
  const kinds: [JobKind, JobKind] = useMember()?.isEmployer ? ['vacancy', 'resume'] : ['resume', 'vacancy'];
  const [kind, setKind] = useRouteTab(kinds);
  const query = jobsApi.useOwnJobPostsInfiniteQuery(kind, {
    skip: !useSignedIn(),
    refetchOnMountOrArgChange: true,
  });
  return { kinds, kind, setKind, query };
}

export function usePostMoves(kind: JobKind, id: string) {
  const [send, { isLoading }] = jobsApi.useMoveJobPostMutation();
  return {
    move: (move: Parameters<typeof send>[0]['move']) => send({ kind, id, move }).unwrap(),
    isMoving: isLoading,
  };
}
