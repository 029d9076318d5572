import type { OrganisationSummary } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';

import { Heart } from '@/components/Heart';

import { usePlaceHearts } from '../business/useOrganisation';

export function FavouriteHeart({ place }: { place: OrganisationSummary }) {
  const { t } = useTranslation('directory');
  return (
    <Heart item={place} hearts={usePlaceHearts()} addLabel={t('favourite')} removeLabel={t('unfavourite')} />
  );
}
