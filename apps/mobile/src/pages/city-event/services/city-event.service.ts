import type { CityEvent } from '@city-guide/contract/guide/events';

import { guideBackend, pathTo, subjectTag } from '@/lib/guide/guide-backend';

export const { useCityEventQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    cityEvent: build.query<CityEvent, string>({
      query: (id) => pathTo('events', id),
      providesTags: (_data, _error, id) => [subjectTag('event', id)],
    }),
  }),
});
