import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { onSuccess } from '../api/tags';
import type { JobKind, JobTarget } from './jobs.types';

/** Each kind's part of its routes' paths. */
export const JOB_PATHS = { vacancy: 'vacancies', resume: 'resumes' } as const;

export const tagsChangedByJob = onSuccess(({ kind }: { kind: JobKind }) => [kind]);

export const { useJobPostQuery } = defineEndpoints(({ read }) => ({
  jobPost: read(({ kind, id }: JobTarget) => call(`GET /${JOB_PATHS[kind]}/:id`, { id }), {
    providesTags: (_, __, { kind }) => [kind],
  }),
}));
