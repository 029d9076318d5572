import type { OrganisationSummary } from '@city-guide/contract/guide/directory';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { optimistically } from '@/lib/api/lifecycle';
import { onSuccess, subjectTag } from '@/lib/api/tags';
import { favouritesApi } from '@/lib/guide/favourites.service';
import type { HeartTap } from '@/lib/member/hearts';

export const { useOrganisationQuery } = defineEndpoints(({ read }) => ({
  organisation: read((id: string) => call('GET /organisations/:id', { id }), {
    providesTags: (_, __, id) => [subjectTag('organisation', id)],
  }),
}));

export const { setFavouritePlace } = defineEndpoints(({ write }) => ({
  setFavouritePlace: write(
    ({ item: { id }, isOn }: HeartTap<OrganisationSummary>) =>
      call(isOn ? 'PUT /me/favourites/:id' : 'DELETE /me/favourites/:id', { id }),
    {
      invalidatesTags: onSuccess(['Favourites']),
      onQueryStarted: optimistically(({ item, isOn }) =>
        favouritesApi.util.updateQueryData('favouritePlaces', undefined, (page) => {
          const others = page.items.filter(({ id }) => id !== item.id);
          page.items = isOn ? [item, ...others] : others;
        }),
      ),
    },
  ),
})).endpoints;
