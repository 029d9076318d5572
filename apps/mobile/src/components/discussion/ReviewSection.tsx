import type { Rating } from '@city-guide/contract/guide/reviews';
import { useTranslation } from 'react-i18next';

import type { Reviews } from '@/hooks/discussion/discussion.types';
import { openReviewForm } from '@/lib/discussion/links';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Stars, writeRating } from '../guide/Stars';
import { Column, Row } from '../Stacks';
import { Thread } from './Thread';

type Props = { reviews: Reviews; name: string; rating: Rating };

export function ReviewSection({ reviews, name, rating: { ratingAvg, ratingCount } }: Props) {
  const { t } = useTranslation('discussion');
  const { target, hasOwn } = reviews;
  return (
    <Card title={t('review.title')}>
      {ratingCount > 0 && (
        <Row gap="md">
          <AppText variant="display">{writeRating(ratingAvg)}</AppText>
          <Column>
            <Stars value={ratingAvg} />
            <AppText variant="meta" ink="muted">
              {t('reviewCount', { count: ratingCount })}
            </AppText>
          </Column>
        </Row>
      )}
      <ActionButton
        small
        kind="secondary"
        icon="create-outline"
        label={t(hasOwn ? 'review.edit' : 'review.write')}
        onPress={() => openReviewForm(target, name)}
      />
      <Thread discussion={reviews} emptyText={t(ratingCount > 0 ? 'review.onlyBlocked' : 'review.none')} />
    </Card>
  );
}
