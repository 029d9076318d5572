import type { ResumeInput, VacancyInput } from '@city-guide/contract/members/jobs';
import { router } from 'expo-router';
import { useForm, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { readFormDraft, useFormDraft } from '@/lib/forms/form-drafts';
import { showServerErrors } from '@/lib/forms/form-errors';
import { useRules } from '@/lib/rules';
import { showToast } from '@/lib/toast';

import { useSaveJobPostMutation } from '../services/post-job.service';
import type { JobFormProps } from '../types/post-job.types';
import { JOB_FIELDS } from './job-fields';

export function useJobForm({ kind, city, post }: JobFormProps) {
  const { t } = useTranslation('jobs');
  const { resumeInputSchema, vacancyInputSchema, zodResolver } = useRules();
  const [save, { isLoading }] = useSaveJobPostMutation();
  const key = `${kind} ${post?.id ?? 'new'}`;
  const start: FieldValues = { ...post, phone: post?.phoneText, ...readFormDraft(key) };
  const schema: z.ZodType<VacancyInput | ResumeInput, FieldValues> =
    kind === 'vacancy' ? vacancyInputSchema(city) : resumeInputSchema(city);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(JOB_FIELDS[kind].map(([name]) => [name, start[name] ?? ''])),
  });
  const dropDraft = useFormDraft(key, form.subscribe);

  const submit = form.handleSubmit(async (data) => {
    const { error } = await save({ kind, id: post?.id, data });
    if (error) return showServerErrors(form, error);
    dropDraft();
    showToast(t(`${kind}.saved`));
    router.dismissTo({ pathname: '/my-posts', params: { tab: kind } });
  });
  return { control: form.control, submit, isSaving: isLoading };
}
