import { useTranslation } from 'react-i18next';

import { OrganisationCard } from '@/components/guide/OrganisationCard';
import { QueryList } from '@/components/QueryList';
import { useFavouritePlaces } from '@/hooks/guide/useFavouritePlaces';

export function FavouritePlaces() {
  const { t } = useTranslation('directory');
  return (
    <QueryList
      query={useFavouritePlaces()}
      items={(page) => page.items}
      renderItem={(place) => <OrganisationCard place={place} />}
      empty={{ icon: 'heart-outline', title: t('noFavourites'), message: t('noFavouritesHint') }}
    />
  );
}
