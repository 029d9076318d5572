import { useFavouritePlaces } from '@/hooks/guide/useFavouritePlaces';
import { useRouteParams } from '@/hooks/useRouteParams';
import { heartsOf } from '@/lib/member/hearts';

import { setFavouritePlace, useOrganisationQuery } from '../services/organisation.service';

export const useOrganisation = () => useOrganisationQuery(useRouteParams<{ id: string }>().id);

export function usePlaceHearts() {
  const ids = useFavouritePlaces().currentData?.items.map(({ id }) => id);
  return heartsOf(setFavouritePlace, ids);
}
