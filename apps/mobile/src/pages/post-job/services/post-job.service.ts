import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { JOB_PATHS, tagsChangedByJob } from '@/lib/jobs/jobs.service';
import type { JobKind, JobPost } from '@/lib/jobs/jobs.types';

import type { JobInput } from '../types/post-job.types';

export const { findOwnJobPost, saveJobPost } = defineEndpoints(({ write }) => ({
  findOwnJobPost: write(({ kind, ...query }: { kind: JobKind; id?: string; key?: string }) =>
    call(`GET /me/${JOB_PATHS[kind]}`, { query }),
  ),
  saveJobPost: write(
    ({ kind, body, key, saved }: { kind: JobKind; body: JobInput; key: string; saved?: JobPost }) =>
      saved
        ? call(`PUT /${JOB_PATHS[kind]}/:id`, { id: saved.id, body, query: { revision: saved.revision } })
        : call(`POST /${JOB_PATHS[kind]}`, { body, headers: { 'idempotency-key': key } }),
    { invalidatesTags: tagsChangedByJob },
  ),
})).endpoints;
