import { createSelector } from '@reduxjs/toolkit';

import { createFormat } from '@/lib/city-format';
import { heardZone, keptCity } from '@/lib/guide/kept-city';
import { useAppSelector, type AppState } from '@/lib/store';
import { useKept } from '@/lib/store/kept-value';

const selectZone = (state: AppState) => heardZone.select(state) ?? keptCity.select(state)?.timeZone;
const selectFormat = createSelector(keptCity.select, selectZone, (city, timeZone) =>
  createFormat({ ...city, timeZone }),
);

/** Undefined only on a first start, until the server has answered. */
export const useCity = () => useKept(keptCity);

export const useCityZone = () => useAppSelector(selectZone);

export const useFormat = () => useAppSelector(selectFormat);
