import { REVIEW_LENGTH, type ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { OwnReview } from '@city-guide/contract/guide/reviews';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { FormError, FormText } from '@/components/FormFields';
import { ScrollBody } from '@/components/ScrollBody';

import { useReviewForm } from '../business/useReviewForm';
import { StarPicker } from './StarPicker';

type Props = { target: ReviewTarget; name?: string; present?: OwnReview };

export function ReviewFields({ target, name, present }: Props) {
  const { t } = useTranslation('discussion');
  const { control, submit, isSaving } = useReviewForm(target, present);
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <ScrollBody
      gap="field"
      footer={<ActionButton grow label={t('review.submit')} busy={isSaving} onPress={submit} />}
    >
      {name ? <Heading variant="title">{name}</Heading> : null}
      {present?.status === 'hidden' && <Callout tone="warning" message={t('mine.hidden')} />}
      <StarPicker value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      <FormText
        multiline
        control={control}
        name="text"
        label={t('review.text')}
        hint={t('review.hint', REVIEW_LENGTH)}
      />
      <FormError control={control} />
    </ScrollBody>
  );
}
