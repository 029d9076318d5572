import type { Page } from '@city-guide/contract/common/paging';

import { call, type Call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { isOutage } from '@/lib/failure';
import { JOB_PATHS } from '@/lib/jobs/jobs.service';
import type { JobKind, JobPost, JobTarget } from '@/lib/jobs/jobs.types';

import type { JobMove } from '../types/my-posts.types';

const MOVES = {
  close: 'POST /vacancies/:id/close',
  hide: 'POST /resumes/:id/hide',
  show: 'POST /resumes/:id/show',
} as const;

export const { useOwnJobPostsInfiniteQuery, useMoveJobPostMutation } = defineEndpoints(({ list, write }) => ({
  ownJobPosts: list((kind: JobKind): Call<Page<JobPost>> => call(`GET /me/${JOB_PATHS[kind]}`), {
    providesTags: (_, __, kind) => [kind],
  }),
  moveJobPost: write(
    ({ kind, id, move }: JobTarget & { move: JobMove }) =>
      call(move === 'delete' ? `DELETE /${JOB_PATHS[kind]}/:id` : MOVES[move], { id }),
    // A refusal means that the post has moved on, perhaps by a try whose answer was lost.
    { invalidatesTags: (_, error, { kind }) => (isOutage(error) ? [] : [kind]) },
  ),
}));
