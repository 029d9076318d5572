import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';

import { jobsApi } from '@/lib/jobs/jobs.service';
import type { JobKind } from '@/lib/jobs/jobs.types';

/** The post that the route's `id` names. */
export function useJobPost(kind: JobKind) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return jobsApi.useJobPostQuery(id ? { kind, id } : skipToken, { refetchOnMountOrArgChange: true });
}
