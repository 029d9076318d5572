import type { Page } from '@city-guide/contract/common/paging';
import type { PhotoReportSummary } from '@city-guide/contract/guide/photo-reports';

import { cursorPaging } from '@/lib/api/backend';
import { guideBackend, pagedRequest, pagedSubjectTags } from '@/lib/guide/guide-backend';

export const { usePhotoReportsInfiniteQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    photoReports: build.infiniteQuery<Page<PhotoReportSummary>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/photo-reports'),
      providesTags: pagedSubjectTags('report'),
    }),
  }),
});
