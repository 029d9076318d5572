import type { Forecast } from '@city-guide/contract/guide/forecast';

import { lastForecast } from '@/lib/guide/forecast';
import { guideBackend } from '@/lib/guide/guide-backend';

export const { useForecastQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    forecast: build.query<Forecast, void>({
      query: () => '/forecast',
      transformResponse(forecast: Forecast) {
        lastForecast.set(forecast);
        return forecast;
      },
    }),
  }),
});
