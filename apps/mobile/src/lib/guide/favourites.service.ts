import type { Page } from '@city-guide/contract/common/paging';
import type { OrganisationSummary } from '@city-guide/contract/guide/directory';

import { guideBackend, pathTo, subjectTags } from './guide-backend';

export const { useFavouritePlacesQuery, useSetFavouritePlaceMutation } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    favouritePlaces: build.query<Page<OrganisationSummary>, void>({
      query: () => '/me/favourites',
      providesTags: (page) => ['Favourites', ...subjectTags('organisation', page?.items)],
    }),
    setFavouritePlace: build.mutation<void, { id: string; isFavourite: boolean }>({
      query: ({ id, isFavourite }) => ({
        url: pathTo('me/favourites', id),
        method: isFavourite ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: (_data, error) => (error ? [] : ['Favourites']),
    }),
  }),
});
