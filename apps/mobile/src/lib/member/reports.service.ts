import type { ReportInput } from '@city-guide/contract/members/reports';

import { backend } from '../api/backend';

export const { useSendReportMutation, useBlockMemberMutation } = backend.injectEndpoints({
  endpoints: (build) => ({
    sendReport: build.mutation<void, ReportInput>({
      query: (data) => ({ url: '/reports', method: 'POST', data }),
    }),
    /** Every list of members' content provides the `Blocks` tag. */
    blockMember: build.mutation<void, string>({
      query: (memberId) => ({ url: `/me/blocks/${memberId}`, method: 'PUT' }),
      invalidatesTags: (_, error) => (error ? [] : ['Blocks']),
    }),
  }),
});
