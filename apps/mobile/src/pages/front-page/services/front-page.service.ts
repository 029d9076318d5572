import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onReply } from '@/lib/api/lifecycle';
import { subjectTags } from '@/lib/api/tags';
import { lastForecast } from '@/lib/guide/forecast';

export const { useFrontPageQuery } = defineEndpoints(({ read }) => ({
  frontPage: read(() => call('GET /home'), {
    providesTags: (page) => [...subjectTags('news', page?.news), ...subjectTags('event', page?.events)],
    onQueryStarted: onReply(({ forecast }) => forecast && lastForecast.set(forecast)),
  }),
}));
