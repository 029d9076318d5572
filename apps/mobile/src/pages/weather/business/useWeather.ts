import { useShownData } from '@/components/Loadable';
import { useOutlook } from '@/hooks/guide/useOutlook';

import { useForecastQuery } from '../services/weather.service';

export function useWeather() {
  const query = useForecastQuery(undefined, { refetchOnMountOrArgChange: true });
  const outlook = useOutlook();
  // Home may have saved the forecast, and that counts as saved data for the offline banner.
  useShownData({ ...query, currentData: outlook });
  return { outlook, hasFailed: query.error !== undefined, refresh: query.refetch };
}
