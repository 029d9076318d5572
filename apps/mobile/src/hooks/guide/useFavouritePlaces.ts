import { favouritesApi } from '@/lib/guide/favourites.service';

import { useSignedIn } from '../useSignedIn';

/** Asked for at each opening: the saved copy misses a heart set on another device or just before a restart. */
export const useFavouritePlaces = () =>
  favouritesApi.useFavouritePlacesQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
