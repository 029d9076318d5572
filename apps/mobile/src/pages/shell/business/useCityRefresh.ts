import { cityDay } from '@city-guide/contract/guide/city-time';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useRef } from 'react';

import { useCity } from '@/hooks/useCity';
import { useCityClock } from '@/hooks/useCityClock';
import { useFreshness } from '@/hooks/useFreshness';
import { backend } from '@/lib/api/backend';
import { useAppDispatch } from '@/lib/store';
import { outdatedBefore } from '@/lib/store/cache-rules';
import { networkChanged } from '@/lib/store/outages';

import { useCityQuery } from '../services/shell.service';

/** Asks for the city at every start, which also tells whether the server can be reached, and is still the same city's. */
export function useCityRefresh() {
  const dispatch = useAppDispatch();
  useFreshness(useCityQuery(undefined, { refetchOnMountOrArgChange: true }), {
    visible: true,
    isProbe: true,
  });

  useEffect(() => {
    const listener = addNetworkStateListener(({ isConnected = true }) =>
      dispatch(networkChanged(isConnected)),
    );
    return () => listener.remove();
  }, [dispatch]);

  // Yesterday's events and offers are stale at midnight, however lately they were fetched.
  const { today, timeZone } = useCityClock();
  useEffect(() => {
    if (today && timeZone) dispatch(outdatedBefore(cityDay(today, timeZone).start.getTime()));
  }, [today, timeZone, dispatch]);

  const city = useCity();
  const known = useRef(city);
  useEffect(() => {
    const { name, isSample } = known.current ?? city ?? {};
    if (name !== city?.name || isSample !== city?.isSample) dispatch(backend.util.resetApiState());
    known.current = city;
  }, [city, dispatch]);
}
