import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { subjectTag } from '@/lib/api/tags';

export const { usePhotoReportQuery } = defineEndpoints(({ read }) => ({
  photoReport: read((id: string) => call('GET /photo-reports/:id', { id }), {
    providesTags: (_, __, id) => [subjectTag('report', id)],
  }),
}));
