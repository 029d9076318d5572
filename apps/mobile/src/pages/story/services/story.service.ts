import type { NewsStory } from '@city-guide/contract/guide/news';

import { guideBackend, pathTo, subjectTag } from '@/lib/guide/guide-backend';

export const { useStoryQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    story: build.query<NewsStory, string>({
      query: (id) => pathTo('news', id),
      providesTags: (_data, _error, id) => [subjectTag('news', id)],
    }),
  }),
});
