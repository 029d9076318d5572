import type { NoticeSettings } from '@city-guide/contract/board/notices';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { optimistically } from '@/lib/api/lifecycle';
import { noticesApi } from '@/lib/notices/notices.service';

export const { useChooseNoticesMutation } = defineEndpoints(({ write }) => ({
  chooseNotices: write((body: NoticeSettings) => call('PUT /me/notice-settings', { body }), {
    // After a failure too: the change may have arrived although its answer did not.
    invalidatesTags: ['NoticeSettings'],
    onQueryStarted: optimistically((settings) =>
      noticesApi.util.updateQueryData('wantedNotices', undefined, () => settings),
    ),
  }),
}));
