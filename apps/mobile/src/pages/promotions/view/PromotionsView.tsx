import { useTranslation } from 'react-i18next';

import { BannerRow, withBannerRow } from '@/components/guide/AdBanner';
import { CategoryTreePills } from '@/components/guide/CategoryTreePills';
import { OfferTerms } from '@/components/guide/OfferTerms';
import { PictureCard } from '@/components/guide/PictureCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { distinctItems } from '@/lib/guide/guide-backend';
import { showPlace } from '@/lib/guide/links';

import { usePromotions } from '../business/usePromotions';

export function PromotionsView() {
  const { t } = useTranslation('guide');
  const { query, category, setCategory } = usePromotions();
  return (
    <Screen
      back="/more"
      title={t('promotions.title')}
      toolbar={<CategoryTreePills value={category} onChange={setCategory} />}
    >
      <QueryList
        key={category}
        query={query}
        items={(data) => withBannerRow(distinctItems(data))}
        renderItem={(offer) => (
          <BannerRow hasBanner={offer.hasBanner}>
            <PictureCard
              url={offer.imageUrl}
              icon="pricetag-outline"
              title={offer.title}
              detail={offer.organisationName}
              onPress={() => showPlace(offer.organisationId)}
            >
              <OfferTerms promotion={offer} lines={2} />
            </PictureCard>
          </BannerRow>
        )}
        empty={{ icon: 'pricetag-outline', title: t('promotions.empty'), message: t('promotions.emptyHint') }}
      />
    </Screen>
  );
}
