import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useFavouriteToggle } from '@/hooks/guide/useFavouritePlaces';

export function FavouriteHeart({ place }: { place: { id: string } }) {
  const { t } = useTranslation('directory');
  const { isFavourite, toggle } = useFavouriteToggle(place.id);
  return isFavourite ? (
    <IconButton icon="heart" ink="danger" label={t('unfavourite')} onPress={toggle} />
  ) : (
    <IconButton icon="heart-outline" label={t('favourite')} onPress={toggle} />
  );
}
