import { lastForecast, outlookOf } from '@/lib/guide/forecast';
import { useKept } from '@/lib/store/kept-value';

import { useCity } from '../useCity';
import { useCityClock } from '../useCityClock';

/** The last forecast that reached this device, from the present hour on. A real city never gets the sample's. */
export function useOutlook() {
  const forecast = useKept(lastForecast);
  const { now, timeZone } = useCityClock();
  const city = useCity();
  if (forecast?.isSample && city?.isSample === false) return undefined;
  return forecast && timeZone ? outlookOf(forecast, now, timeZone, city?.centre) : undefined;
}
