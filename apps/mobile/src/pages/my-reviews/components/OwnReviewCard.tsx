import type { OwnReview } from '@city-guide/contract/guide/reviews';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DeletePostButton } from '@/components/discussion/DeletePostButton';
import { Stars } from '@/components/guide/Stars';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stacks';
import { usePostDeletion } from '@/hooks/discussion/usePostActions';
import { useFormat } from '@/hooks/useCity';
import { openReviewForm } from '@/lib/discussion/links';
import { showEvent, showPlace } from '@/lib/guide/links';

const SUBJECTS = {
  organisation: { icon: 'storefront-outline', show: showPlace },
  event: { icon: 'calendar-outline', show: showEvent },
} as const;

export function OwnReviewCard({ review }: { review: OwnReview }) {
  const { t } = useTranslation(['discussion', 'common']);
  const remove = usePostDeletion();
  const format = useFormat();
  const { targetName, targetType, targetId } = review;
  const { icon, show } = SUBJECTS[targetType];
  return (
    <Card>
      {targetName === null ? (
        <Badge label={t('mine.gone')} />
      ) : (
        <ListRow
          role="link"
          icon={icon}
          label={targetName}
          detail={format.recent(review.updatedAt)}
          onPress={() => show(targetId)}
        />
      )}
      {review.status === 'hidden' && <Badge tone="danger" label={t('mine.hidden')} />}
      {review.status === 'pending' && <Badge tone="warning" label={t('mine.pending')} />}
      <Stars value={review.rating} />
      <AppText>{review.text}</AppText>
      <Row spread>
        {targetName !== null && (
          <ActionButton
            small
            kind="secondary"
            label={t('common:edit')}
            onPress={() => openReviewForm(review, targetName)}
          />
        )}
        <DeletePostButton key={review.id} post={review} onDelete={remove} />
      </Row>
    </Card>
  );
}
