import type { ResumeInput, VacancyInput } from '@city-guide/contract/members/jobs';

import type { OpenForm } from '@/lib/forms/open-form';
import type { JobKind, JobPost } from '@/lib/jobs/jobs.types';

export type JobInput = VacancyInput | ResumeInput;

export type JobFormProps = { kind: JobKind; opened: OpenForm<JobInput, JobPost> };
