import { MINUTE, SECOND } from '@city-guide/contract/common/durations';
import { cityDate } from '@city-guide/contract/guide/city-time';
import { useSyncExternalStore } from 'react';

import { useCityZone } from './useCity';

const CHECK_EVERY_MS = 5 * SECOND;

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

function onTick(listener: () => void) {
  const timer = setInterval(listener, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The time to the minute, and the city's zone and date, which are unknown until the server has answered. */
export function useCityClock() {
  const now = new Date(useSyncExternalStore(onTick, thisMinute));
  const timeZone = useCityZone();
  return { now, timeZone, today: timeZone && cityDate(now, timeZone) };
}
