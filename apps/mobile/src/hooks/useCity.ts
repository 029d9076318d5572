import type { City } from '@city-guide/contract/common/city';
import { createSelector } from '@reduxjs/toolkit';

import { backend } from '@/lib/api/backend';
import { createFormat } from '@/lib/city-format';
import { useAppSelector } from '@/lib/store';
import { defineKept, useKept } from '@/lib/store/kept-value';

import { useFreshness } from './useFreshness';

// Kept apart from the cache, which signing out empties.
const keptCity = defineKept<City | undefined>('device', 'city', undefined);

const { useCityQuery } = backend.injectEndpoints({
  endpoints: (build) => ({
    city: build.query<City, void>({
      query: () => '/city',
      onQueryStarted: (_, { queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => keptCity.set(data),
          () => {},
        ),
    }),
  }),
});

const selectFormat = createSelector(keptCity.select, (city) => createFormat(city ?? {}));

/** Asks for the city at every start, which also tells at once whether the server can be reached. */
export function useCityRefresh() {
  useFreshness(useCityQuery(undefined, { refetchOnMountOrArgChange: true }), { visible: true });
}

/** Undefined only on a first start, until the server has answered. */
export const useCity = () => useKept(keptCity);

export const useFormat = () => useAppSelector(selectFormat);
