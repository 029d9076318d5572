import type { NoticeSettings } from '@city-guide/contract/board/notices';

import { noticesApi } from '@/lib/notices/notices.service';

export const { useWantedNoticesQuery, useChooseNoticesMutation } = noticesApi.injectEndpoints({
  endpoints: (build) => ({
    chooseNotices: build.mutation<unknown, NoticeSettings>({
      query: (data) => ({ url: '/me/notice-settings', method: 'PUT', data }),
      onQueryStarted(settings, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          noticesApi.util.updateQueryData('wantedNotices', undefined, () => settings),
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});
