import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { useRouteTab } from '@/hooks/useRouteTab';

import { FavouritePlaces } from '../components/FavouritePlaces';
import { SavedAds, SavedSearches } from '../components/SavedLists';

const TABS = ['ads', 'searches', 'places'] as const;
const LISTS = { ads: SavedAds, searches: SavedSearches, places: FavouritePlaces };

export function SavedView() {
  const { t } = useTranslation('saved');
  const [tab, setTab] = useRouteTab(TABS);
  const List = LISTS[tab];
  const options = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return (
    <Screen
      back="/classifieds"
      title={t('title')}
      toolbar={<Segments options={options} value={tab} onChange={setTab} />}
    >
      <MembersOnly>
        <List />
      </MembersOnly>
    </Screen>
  );
}
