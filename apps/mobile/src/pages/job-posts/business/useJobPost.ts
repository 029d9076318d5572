import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';

import { jobsApi } from '../services/job-posts';
import type { JobKind } from '../types/job-post';

/** The post that the route's `id` names. */
export function useJobPost(kind: JobKind) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return jobsApi.useJobPostQuery(id ? { kind, id } : skipToken, { refetchOnMountOrArgChange: true });
}
