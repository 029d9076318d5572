import type { City } from '@city-guide/contract/common/city';

import type { JobKind, JobPost } from '@/lib/jobs/jobs.types';

export type JobFormProps = { kind: JobKind; city: City; post?: JobPost };
