import type { ReportInput } from '@city-guide/contract/members/reports';

import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { onReply } from '../api/lifecycle';
import { onSuccess } from '../api/tags';
import { rowsWithdrawn } from '../store/withdrawals';

export const { useSendReportMutation, useBlockMemberMutation, useLiftBlockMutation } = defineEndpoints(
  ({ write }) => ({
    sendReport: write((body: ReportInput) => call('POST /reports', { body })),
    blockMember: write((id: string) => call('PUT /me/blocks/:id', { id }), {
      invalidatesTags: onSuccess(['Blocks']),
      onQueryStarted: onReply((_, dispatch) => dispatch(rowsWithdrawn(Date.now()))),
    }),
    liftBlock: write((id: string) => call('DELETE /me/blocks/:id', { id }), {
      invalidatesTags: onSuccess(['Blocks']),
    }),
  }),
);
