import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onReply } from '@/lib/api/lifecycle';
import { keptCity } from '@/lib/guide/kept-city';

export const { useCityQuery, useTextsQuery } = defineEndpoints(({ read }) => ({
  city: read(() => call('GET /city'), { onQueryStarted: onReply(keptCity.set) }),
  texts: read(() => call('GET /texts')),
}));
