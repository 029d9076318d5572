import type { Organisation } from '@city-guide/contract/guide/directory';

import { guideBackend, pathTo, subjectTag } from '@/lib/guide/guide-backend';

export const { useOrganisationQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    organisation: build.query<Organisation, string>({
      query: (id) => pathTo('organisations', id),
      providesTags: (_data, _error, id) => [subjectTag('organisation', id)],
    }),
  }),
});
