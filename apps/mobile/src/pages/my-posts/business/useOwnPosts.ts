import { useMember } from '@/hooks/useMember';
import { useRouteTab } from '@/hooks/useRouteTab';
import { useSignedIn } from '@/hooks/useSignedIn';
import { dropFormDraft } from '@/lib/forms/form-drafts';
import { jobSlot } from '@/lib/jobs/job-slot';
import type { JobKind } from '@/lib/jobs/jobs.types';

import { useMoveJobPostMutation, useOwnJobPostsInfiniteQuery } from '../services/my-posts.service';
import type { JobMove } from '../types/my-posts.types';

export function useOwnPosts() {
  const kinds: [JobKind, JobKind] = useMember()?.isEmployer ? ['vacancy', 'resume'] : ['resume', 'vacancy'];
  const [kind, setKind] = useRouteTab(kinds);
  const query = useOwnJobPostsInfiniteQuery(kind, {
    skip: !useSignedIn(),
    refetchOnMountOrArgChange: true,
  });
  return { kinds, kind, setKind, query };
}

export function usePostMoves(kind: JobKind, id: string) {
  const [send, { isLoading }] = useMoveJobPostMutation();
  return {
    async move(move: JobMove) {
      await send({ kind, id, move }).unwrap();
      if (move === 'delete') dropFormDraft(jobSlot(kind, id));
    },
    isMoving: isLoading,
  };
}
