import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { pagedSubjectTags } from '@/lib/api/tags';

export const { useStoriesInfiniteQuery } = defineEndpoints(({ list }) => ({
  stories: list(() => call('GET /news'), { providesTags: pagedSubjectTags('news') }),
}));
