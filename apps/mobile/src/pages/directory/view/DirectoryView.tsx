import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { BannerRow, withBannerRow } from '@/components/guide/AdBanner';
import { CategoryTreePills } from '@/components/guide/CategoryTreePills';
import { OrganisationCard } from '@/components/guide/OrganisationCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useAdSlots } from '@/hooks/guide/useAdSlots';
import { usePlaceCategories } from '@/hooks/guide/usePlaceCategories';
import { pageItems } from '@/lib/api/paging';

import { useDirectory } from '../business/useDirectory';
import { NearMeSwitch } from '../components/NearMeSwitch';
import { PlaceMap } from '../components/PlaceMap';

export function DirectoryView() {
  const { t } = useTranslation('directory');
  const slots = useAdSlots();
  const { text, setText, filter, setCategory, layout, setLayout, order, query, listKey } = useDirectory();
  const categories = usePlaceCategories(query.error, setCategory);
  const other = layout === 'list' ? 'map' : 'list';
  const listed = query.currentData ? pageItems(query.currentData) : [];

  return (
    <Screen
      title={t('title')}
      actions={
        <ActionButton
          small
          kind="secondary"
          icon={`${other}-outline`}
          label={t(other)}
          onPress={() => setLayout(other)}
        />
      }
      toolbar={
        <>
          <SearchField placeholder={t('search')} value={text} onChangeText={setText} />
          <CategoryTreePills categories={categories} value={filter.category} onChange={setCategory} />
          <NearMeSwitch order={order} />
        </>
      }
    >
      {layout === 'map' && listed.length > 0 ? (
        <PlaceMap
          key={listKey}
          filter={filter}
          listed={listed}
          here={order.by === 'here' ? order.origin : undefined}
          onStack={(pin) => {
            order.sortFrom(pin);
            setLayout('list');
          }}
        />
      ) : (
        <QueryList
          key={listKey}
          query={query}
          onRefresh={order.relocate}
          items={(data) => withBannerRow(pageItems(data))}
          renderItem={(place) => (
            <BannerRow slots={slots} hasBanner={place.hasBanner}>
              <OrganisationCard place={place} from={order.isNearMe ? order.origin : undefined} />
            </BannerRow>
          )}
          empty={{ icon: 'search-outline', title: t('empty'), message: t('emptyHint') }}
        />
      )}
    </Screen>
  );
}
