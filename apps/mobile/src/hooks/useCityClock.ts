import { cityDate } from '@city-guide/contract/guide/city-time';
import { useSyncExternalStore } from 'react';

import { useCity } from './useCity';

const MINUTE_MS = 60_000;
const CHECK_EVERY_MS = 5000;

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function onTick(listener: () => void) {
  const timer = setInterval(listener, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The time to the minute, and the city's zone and date, which are unknown until the city is. */
export function useCityClock() {
  const now = new Date(useSyncExternalStore(onTick, thisMinute));
  const timeZone = useCity()?.timeZone;
  return { now, timeZone, today: timeZone && cityDate(now, timeZone) };
}
