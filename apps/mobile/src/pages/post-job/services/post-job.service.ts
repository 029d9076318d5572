import type { ResumeInput, VacancyInput } from '@city-guide/contract/members/jobs';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { JOB_PATHS, tagsChangedByJob } from '@/lib/jobs/jobs.service';
import type { JobKind } from '@/lib/jobs/jobs.types';

export const { useSaveJobPostMutation } = defineEndpoints(({ write }) => ({
  saveJobPost: write(
    ({ kind, id, data: body }: { kind: JobKind; id?: string; data: VacancyInput | ResumeInput }) =>
      id ? call(`PUT /${JOB_PATHS[kind]}/:id`, { id, body }) : call(`POST /${JOB_PATHS[kind]}`, { body }),
    { invalidatesTags: tagsChangedByJob },
  ),
}));
