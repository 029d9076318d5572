import { router } from 'expo-router';

import { asMember } from '../member/as-member';
import type { JobKind } from './jobs.types';

export const openJobPost = (kind: JobKind, id: string) =>
  router.push(kind === 'vacancy' ? `/vacancies/${id}` : `/resumes/${id}`);

/** With `id` it edits that post. */
export const openJobForm = (kind: JobKind, id?: string) =>
  asMember(() => router.push({ pathname: '/post-job', params: id ? { kind, id } : { kind } }));
