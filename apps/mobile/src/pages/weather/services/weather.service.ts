import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onReply } from '@/lib/api/lifecycle';
import { lastForecast } from '@/lib/guide/forecast';

export const { useForecastQuery } = defineEndpoints(({ read }) => ({
  forecast: read(() => call('GET /forecast'), { onQueryStarted: onReply(lastForecast.set) }),
}));
