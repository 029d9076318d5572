import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { FormError, FormText } from '@/components/FormFields';
import { ScrollBody } from '@/components/ScrollBody';
import { Column } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';

import { JOB_FIELDS } from '../business/job-fields';
import { useJobForm } from '../business/useJobForm';
import type { JobFormProps } from '../types/post-job.types';

export function JobForm(props: JobFormProps) {
  const { t } = useTranslation('jobs');
  const { currencySign } = useFormat();
  const { control, submit, isSaving } = useJobForm(props);
  const { kind, post } = props;
  const footer = (
    <Column grow gap="sm">
      <FormError control={control} />
      <ActionButton label={t(`${kind}.submit`)} busy={isSaving} onPress={submit} />
    </Column>
  );

  return (
    <ScrollBody gap="field" footer={footer}>
      <Callout message={post?.rejectionReason} />
      {JOB_FIELDS[kind].map(([name, input]) => (
        <FormText
          key={name}
          control={control}
          name={name}
          label={t(`fields.${name}`)}
          {...(input.inputMode === 'numeric' && { optional: true, unit: currencySign })}
          {...input}
        />
      ))}
      <AppText variant="meta" ink="muted">
        {t(`${kind}.note`)}
      </AppText>
    </ScrollBody>
  );
}
