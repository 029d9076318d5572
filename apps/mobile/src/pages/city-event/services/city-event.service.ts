import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { subjectTag } from '@/lib/api/tags';

export const { useCityEventQuery } = defineEndpoints(({ read }) => ({
  cityEvent: read((id: string) => call('GET /events/:id', { id }), {
    providesTags: (_, __, id) => [subjectTag('event', id)],
  }),
}));
