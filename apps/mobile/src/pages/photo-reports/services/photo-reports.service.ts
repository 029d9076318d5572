import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { pagedSubjectTags } from '@/lib/api/tags';

export const { usePhotoReportsInfiniteQuery } = defineEndpoints(({ list }) => ({
  photoReports: list(() => call('GET /photo-reports'), { providesTags: pagedSubjectTags('report') }),
}));
