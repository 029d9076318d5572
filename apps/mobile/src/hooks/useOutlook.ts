import { lastForecast, outlookOf } from '@/lib/guide/forecast';
import { useKept } from '@/lib/store/kept-value';

import { useCityClock } from './useCityClock';

/** The last forecast that reached this device, from the present hour on. */
export function useOutlook() {
  const forecast = useKept(lastForecast);
  const { now, timeZone } = useCityClock();
  return forecast && timeZone ? outlookOf(forecast, now, timeZone) : undefined;
}
