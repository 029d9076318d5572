import { useFavouritePlacesQuery, useSetFavouritePlaceMutation } from '@/lib/guide/favourites.service';
import { asMember } from '@/lib/member/as-member';
import { showFailure } from '@/lib/toast';

import { useSignedIn } from '../useMember';

/** Asked for at each opening: the saved copy misses a heart set on another device or just before a restart. */
export const useFavouritePlaces = () =>
  useFavouritePlacesQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });

export function useFavouriteToggle(id: string) {
  const { currentData, isFetching } = useFavouritePlaces();
  const [save, saving] = useSetFavouritePlaceMutation();
  // The heart shows the tap at once, and holds it until the list has caught up.
  const isCatchingUp = saving.isLoading || (saving.isSuccess && isFetching);
  const isListed = currentData?.items.some((place) => place.id === id) ?? false;
  const isFavourite = isCatchingUp ? Boolean(saving.originalArgs?.isFavourite) : isListed;
  const toggle = () => asMember(() => save({ id, isFavourite: !isFavourite }).unwrap().catch(showFailure));
  return { isFavourite, toggle };
}
