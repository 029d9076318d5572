import type { Page } from '@city-guide/contract/common/paging';

import { call, type Call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import type { JobCard, JobKind } from '@/lib/jobs/jobs.types';

type JobFilter = { kind: JobKind; q: string; salary?: number };

export const { useJobCardsInfiniteQuery } = defineEndpoints(({ list }) => ({
  jobCards: list(
    ({ kind, q, salary }: JobFilter): Call<Page<JobCard>> =>
      kind === 'vacancy'
        ? call('GET /vacancies', { query: { q, salaryMin: salary } })
        : call('GET /resumes', { query: { q, salaryMax: salary } }),
    { providesTags: (_, __, { kind }) => [kind, 'Blocks'] },
  ),
}));
