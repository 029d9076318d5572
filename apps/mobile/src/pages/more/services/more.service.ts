import type { MeChanges } from '@city-guide/contract/members/me';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onReply } from '@/lib/api/lifecycle';
import { onSuccess } from '@/lib/api/tags';
import { memberApi } from '@/lib/member/member.service';
import { readsForgotten } from '@/lib/store/cache-rules';

export const { useChangeMeMutation } = defineEndpoints(({ write }) => ({
  changeMe: write((body: MeChanges) => call('PATCH /me', { body }), {
    onQueryStarted: onReply((me, dispatch) => {
      // Someone who stops being an employer keeps no résumés on the device.
      dispatch(readsForgotten({ providing: 'resume' }));
      return dispatch(memberApi.util.upsertQueryData('me', undefined, me));
    }),
    invalidatesTags: onSuccess(['resume']),
  }),
}));
