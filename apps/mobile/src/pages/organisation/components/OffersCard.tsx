import type { Promotion } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OfferTerms } from '@/components/guide/OfferTerms';
import { Column } from '@/components/Stacks';

export function OffersCard({ promotions }: { promotions: Promotion[] }) {
  const { t } = useTranslation('guide');
  return (
    <Card title={t('promotions.title')}>
      {promotions.map((promotion) => (
        <Column key={promotion.id} gap="xs">
          <AppText variant="strong">{promotion.title}</AppText>
          <OfferTerms promotion={promotion} />
        </Column>
      ))}
    </Card>
  );
}
