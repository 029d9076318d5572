import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';

import { useJobPostQuery } from '@/lib/jobs/jobs.service';
import type { JobKind } from '@/lib/jobs/jobs.types';

import { useSignedIn } from '../useSignedIn';

/** The post that the route's `id` names. */
export function useJobPost(kind: JobKind) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const mayRead = useSignedIn() || kind === 'vacancy';
  return useJobPostQuery(id && mayRead ? { kind, id } : skipToken, { refetchOnMountOrArgChange: true });
}
