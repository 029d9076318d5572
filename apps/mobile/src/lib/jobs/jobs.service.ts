import type { Page } from '@city-guide/contract/common/paging';
import type { ResumeInput, VacancyInput } from '@city-guide/contract/members/jobs';

import { backend, cursorPaging } from '../api/backend';
import type { JobCard, JobKind, JobPost } from './jobs.types';

const PATHS = { vacancy: '/vacancies', resume: '/resumes' };
const SALARY_FILTERS = { vacancy: 'salaryMin', resume: 'salaryMax' };

type Target = { kind: JobKind; id: string };

const pathOf = ({ kind, id }: Target) => `${PATHS[kind]}/${encodeURIComponent(id)}`;
const changedKind = (_: unknown, error: unknown, { kind }: { kind: JobKind }) => (error ? [] : [kind]);

export const jobsApi = backend.enhanceEndpoints({ addTagTypes: ['vacancy', 'resume'] }).injectEndpoints({
  endpoints: (build) => ({
    jobCards: build.infiniteQuery<
      Page<JobCard>,
      { kind: JobKind; q: string; salary?: number },
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { kind, q, salary }, pageParam }) => ({
        url: PATHS[kind],
        params: { q, [SALARY_FILTERS[kind]]: salary, cursor: pageParam },
      }),
      providesTags: (_, __, { kind }) => [kind, 'Blocks'],
    }),
    ownJobPosts: build.infiniteQuery<Page<JobPost>, JobKind, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: `/me${PATHS[queryArg]}`, params: { cursor: pageParam } }),
      providesTags: (_, __, kind) => [kind],
    }),
    jobPost: build.query<JobPost, Target>({ query: pathOf, providesTags: (_, __, { kind }) => [kind] }),
    saveJobPost: build.mutation<JobPost, { kind: JobKind; id?: string; data: VacancyInput | ResumeInput }>({
      query: ({ kind, id, data }) =>
        id ? { url: pathOf({ kind, id }), method: 'PUT', data } : { url: PATHS[kind], method: 'POST', data },
      invalidatesTags: changedKind,
    }),
    moveJobPost: build.mutation<unknown, Target & { move: 'close' | 'hide' | 'show' | 'delete' }>({
      query: ({ move, ...target }) =>
        move === 'delete'
          ? { url: pathOf(target), method: 'DELETE' }
          : { url: `${pathOf(target)}/${move}`, method: 'POST' },
      invalidatesTags: changedKind,
    }),
  }),
});
