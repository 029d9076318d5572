import type { City } from '@city-guide/contract/common/city';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useKeptForm } from '@/hooks/useKeptForm';
import { useOpening } from '@/hooks/useOpening';
import { openForm } from '@/lib/forms/open-form';
import { jobSlot } from '@/lib/jobs/job-slot';
import type { JobKind, JobPost } from '@/lib/jobs/jobs.types';
import { useRules } from '@/lib/rules';
import { send } from '@/lib/store/send';
import { showToast } from '@/lib/toast';

import { findOwnJobPost, saveJobPost } from '../services/post-job.service';
import type { JobFormProps, JobInput } from '../types/post-job.types';
import { JOB_FIELDS } from './job-fields';

export function useJobOpening(kind: JobKind, id: string | undefined, city: City) {
  const { displayPhone, resumeInputSchema, vacancyInputSchema } = useRules();
  const asFields = (content: Record<string, unknown>) =>
    Object.fromEntries(JOB_FIELDS[kind].map(([name]) => [name, String(content[name] ?? '')]));

  return useOpening(() =>
    openForm<JobInput, JobPost>({
      slot: jobSlot(kind, id),
      slotOf: (post) => jobSlot(kind, post.id),
      exists: id ? 'yes' : 'no',
      id,
      blank: asFields({}),
      schema: kind === 'vacancy' ? vacancyInputSchema(city) : resumeInputSchema(city),
      fieldsOf: (content) => asFields({ ...content, phone: displayPhone(content.phone, city.phoneRegion) }),
      find: (by) => send(findOwnJobPost, { kind, ...by }).unwrap(),
      send: (body, key, saved) => send(saveJobPost, { kind, body, key, saved }).unwrap(),
    }),
  );
}

export function useJobForm({ kind, opened }: JobFormProps) {
  const { t } = useTranslation('jobs');
  return useKeptForm(opened, () => {
    showToast(t(`${kind}.saved`));
    router.dismissTo({ pathname: '/my-posts', params: { tab: kind } });
  });
}
