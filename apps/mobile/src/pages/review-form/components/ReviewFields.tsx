import { REVIEW_LENGTH, type ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { OwnReview } from '@city-guide/contract/guide/reviews';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { FormError, FormText } from '@/components/FormFields';
import { NotLoaded } from '@/components/Loadable';
import { Locked } from '@/components/Locked';
import { ScrollBody } from '@/components/ScrollBody';
import { UnsentChanges } from '@/components/UnsentChanges';

import { useReviewForm, useReviewOpening, type ReviewForm } from '../business/useReviewForm';
import { StarPicker } from './StarPicker';

type Props = { name?: string; present?: OwnReview };

function OpenFields({ opened, name, present }: Props & { opened: ReviewForm }) {
  const { t } = useTranslation('discussion');
  const { control, submit, isSending, unsent } = useReviewForm(opened);
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <Locked value={isSending}>
      <ScrollBody
        gap="field"
        footer={<ActionButton grow label={t('review.submit')} busy={isSending} onPress={submit} />}
      >
        {name ? <Heading variant="title">{name}</Heading> : null}
        {present?.status === 'hidden' && <Callout tone="warning" message={t('mine.hidden')} />}
        <UnsentChanges
          {...unsent}
          labelOf={(changed) => t(changed === 'rating' ? 'review.rating' : 'review.text')}
          show={(changed, value) => (changed === 'rating' ? t('stars', { count: Number(value) }) : value)}
        />
        <StarPicker
          value={Number(field.value)}
          onChange={(stars) => field.onChange(String(stars))}
          error={fieldState.error?.message}
        />
        <FormText
          multiline
          control={control}
          name="text"
          label={t('review.text')}
          hint={t('review.hint', REVIEW_LENGTH)}
        />
        <FormError control={control} />
      </ScrollBody>
    </Locked>
  );
}

export function ReviewFields({ target, ...rest }: Props & { target: ReviewTarget }) {
  const opening = useReviewOpening(target, rest.present !== undefined);
  return opening.currentData ? (
    <OpenFields opened={opening.currentData} {...rest} />
  ) : (
    <NotLoaded query={opening} />
  );
}
