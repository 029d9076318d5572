import type { JobKind } from '@/lib/jobs/jobs.types';

import { useMember } from '../useMember';
import { useReporting } from '../useReporting';
import { useJobPost } from './useJobPost';

/** All that `JobDetail` needs for the vacancy or résumé that the route names. */
export const useJobDetail = (kind: JobKind) => ({
  kind,
  query: useJobPost(kind),
  memberId: useMember()?.id,
  reporting: useReporting(),
});
