import {
  maxReportNoteLength,
  reportReasons,
  type ReportReason,
  type ReportTargetType,
} from '@city-guide/contract/members/report-reasons';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showServerErrors } from '@/lib/forms/form-errors';
import type { Reporting } from '@/lib/member/member.types';
import { showToast } from '@/lib/toast';

import { ActionButton } from './ActionButton';
import { FormChoice, FormError, FormText } from './FormFields';
import { Sheet } from './Sheet';
import { SwitchRow } from './SwitchRow';

type Props = {
  targetType: ReportTargetType;
  targetId: string;
  authorId: string;
  reporting: Reporting;
  onClose: () => void;
  onBlocked?: () => void;
};

type Values = { reason: ReportReason | ''; note: string; block: boolean };

/** Reports a post, blocks its author, or both. Mount it to open it. */
export function ReportSheet({ targetType, targetId, authorId, reporting, onClose, onBlocked }: Props) {
  const { t } = useTranslation(['common', 'posts']);
  const form = useForm<Values>({ defaultValues: { reason: '', note: '', block: false } });
  const { control, formState } = form;
  const [chosen, blocking] = useWatch({ control, name: ['reason', 'block'] });

  async function send({ reason, note, block }: Values) {
    if (!reason && !block) return form.setError('reason', { message: t('report.chooseReason') });
    if (reason) await reporting.report({ targetType, targetId, reason, note });
    if (block) await reporting.block(authorId);
    onClose();
    showToast(t(reason ? 'report.sent' : 'report.blocked'));
    if (block) onBlocked?.();
  }

  return (
    <Sheet
      title={t('report.title')}
      locked={formState.isSubmitting}
      onClose={onClose}
      footer={
        <ActionButton
          grow
          label={t(blocking && !chosen ? 'report.blockOnly' : 'report.send')}
          busy={formState.isSubmitting}
          onPress={form.handleSubmit((values) =>
            send(values).catch((error) => showServerErrors(form, error)),
          )}
        />
      }
    >
      <FormChoice
        control={control}
        name="reason"
        label={t('report.reason')}
        options={reportReasons.map((value) => ({ value, label: t(`posts:reportReason.${value}`) }))}
      />
      <FormText
        control={control}
        name="note"
        label={t('report.note')}
        optional
        multiline
        maxLength={maxReportNoteLength}
      />
      <SwitchRow
        label={t('report.block')}
        hint={t('report.blockHint')}
        value={blocking}
        onChange={(value) => form.setValue('block', value)}
      />
      <FormError control={control} />
    </Sheet>
  );
}
