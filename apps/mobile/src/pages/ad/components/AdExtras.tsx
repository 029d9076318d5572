import { useTranslation } from 'react-i18next';

import { AdListCard } from '@/components/ads/AdListCard';
import { Heading } from '@/components/AppText';
import { AdBanner } from '@/components/guide/AdBanner';
import { useAdHearts } from '@/hooks/ads/useAdHearts';
import { useAdSlots } from '@/hooks/guide/useAdSlots';

import { useSimilarAds } from '../business/useAd';
import type { ShownAd } from '../types/ad.types';
import { SellerCard } from './SellerCard';

/** What a buyer finds under the ad itself. */
export function AdExtras({ ad }: { ad: ShownAd }) {
  const { t } = useTranslation('ad');
  const hearts = useAdHearts();
  const similar = useSimilarAds(ad.id);
  return (
    <>
      <SellerCard ad={ad} />
      <AdBanner slots={useAdSlots()} placement="detail" />
      {similar.length > 0 && <Heading>{t('similar')}</Heading>}
      {similar.map((other) => (
        <AdListCard key={other.id} ad={other} hearts={hearts} />
      ))}
    </>
  );
}
