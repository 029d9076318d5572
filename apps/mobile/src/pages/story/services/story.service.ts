import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { subjectTag } from '@/lib/api/tags';

export const { useStoryQuery } = defineEndpoints(({ read }) => ({
  story: read((id: string) => call('GET /news/:id', { id }), {
    providesTags: (_, __, id) => [subjectTag('news', id)],
  }),
}));
