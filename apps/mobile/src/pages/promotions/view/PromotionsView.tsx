import { useTranslation } from 'react-i18next';

import { BannerRow, withBannerRow } from '@/components/guide/AdBanner';
import { CategoryTreePills } from '@/components/guide/CategoryTreePills';
import { OfferTerms } from '@/components/guide/OfferTerms';
import { PictureCard } from '@/components/guide/PictureCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useAdSlots } from '@/hooks/guide/useAdSlots';
import { usePlaceCategories } from '@/hooks/guide/usePlaceCategories';
import { pageItems } from '@/lib/api/paging';
import { showPlace } from '@/lib/guide/links';

import { usePromotions } from '../business/usePromotions';

export function PromotionsView() {
  const { t } = useTranslation('guide');
  const slots = useAdSlots();
  const { query, category, setCategory } = usePromotions();
  const categories = usePlaceCategories(query.error, setCategory);
  return (
    <Screen
      back="/more"
      title={t('promotions.title')}
      toolbar={<CategoryTreePills categories={categories} value={category} onChange={setCategory} />}
    >
      <QueryList
        key={category}
        query={query}
        items={(data) => withBannerRow(pageItems(data))}
        renderItem={(offer) => (
          <BannerRow slots={slots} hasBanner={offer.hasBanner}>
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
