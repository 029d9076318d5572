import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { FormError, FormText } from '@/components/FormFields';
import { Locked } from '@/components/Locked';
import { ScrollBody } from '@/components/ScrollBody';
import { Column } from '@/components/Stacks';
import { UnsentChanges } from '@/components/UnsentChanges';
import { useFormat } from '@/hooks/useCity';

import { JOB_FIELDS } from '../business/job-fields';
import { useJobForm } from '../business/useJobForm';
import type { JobFormProps } from '../types/post-job.types';

export function JobForm(props: JobFormProps) {
  const { t } = useTranslation('jobs');
  const { currencySign } = useFormat();
  const { control, submit, isSending, unsent } = useJobForm(props);
  const { kind, opened } = props;
  const labels = Object.fromEntries(JOB_FIELDS[kind].map(([name]) => [name, t(`fields.${name}`)]));
  const footer = (
    <Column grow gap="sm">
      <FormError control={control} />
      <ActionButton label={t(`${kind}.submit`)} busy={isSending} onPress={submit} />
    </Column>
  );

  return (
    <Locked value={isSending}>
      {/* Another's change is listed at the top, so the form goes back there. */}
      <ScrollBody key={JSON.stringify(unsent.elsewhere)} gap="field" footer={footer}>
        <Callout message={opened.start.saved?.rejectionReason} />
        <UnsentChanges {...unsent} labelOf={(name) => labels[name] ?? name} />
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
    </Locked>
  );
}
