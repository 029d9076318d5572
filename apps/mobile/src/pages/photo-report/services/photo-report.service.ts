import type { PhotoReport } from '@city-guide/contract/guide/photo-reports';

import { guideBackend, pathTo, subjectTag } from '@/lib/guide/guide-backend';

export const { usePhotoReportQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    photoReport: build.query<PhotoReport, string>({
      query: (id) => pathTo('photo-reports', id),
      providesTags: (_data, _error, id) => [subjectTag('report', id)],
    }),
  }),
});
