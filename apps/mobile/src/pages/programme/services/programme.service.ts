import type { EventsQuery } from '@city-guide/contract/guide/events';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { pagedSubjectTags } from '@/lib/api/tags';

export const { useProgrammeInfiniteQuery } = defineEndpoints(({ list }) => ({
  programme: list((query: EventsQuery) => call('GET /events', { query }), {
    providesTags: pagedSubjectTags('event'),
  }),
}));
