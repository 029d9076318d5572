import type { FrontPage } from '@city-guide/contract/guide/home';

import { lastForecast } from '@/lib/guide/forecast';
import { guideBackend, subjectTags } from '@/lib/guide/guide-backend';

export const { useFrontPageQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    frontPage: build.query<FrontPage, void>({
      query: () => '/home',
      transformResponse(page: FrontPage) {
        if (page.forecast) lastForecast.set(page.forecast);
        return page;
      },
      providesTags: (page) => [...subjectTags('news', page?.news), ...subjectTags('event', page?.events)],
    }),
  }),
});
