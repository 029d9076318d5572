import { createSelector } from '@reduxjs/toolkit';

import { createFormat } from '@/lib/city-format';
import { keptCity } from '@/lib/guide/kept-city';
import { useAppSelector } from '@/lib/store';
import { useKept } from '@/lib/store/kept-value';

const selectFormat = createSelector(keptCity.select, (city) => createFormat(city ?? {}));

/** Undefined only on a first start, until the server has answered. */
export const useCity = () => useKept(keptCity);

export const useFormat = () => useAppSelector(selectFormat);
