import type { Promotion } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useCity';
import { writeDate } from '@/lib/guide/calendar';

import { AppText } from '../AppText';
import { Badge } from '../Badge';

export function OfferTerms({ promotion, lines }: { promotion: Promotion; lines?: number }) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  return (
    <>
      {promotion.description !== '' && (
        <AppText variant="meta" numberOfLines={lines}>
          {promotion.description}
        </AppText>
      )}
      <Badge tone="warning" label={t('promotions.until', { date: writeDate(format, promotion.validTo) })} />
    </>
  );
}
