import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';

export const noticesApi = defineEndpoints(({ read }) => ({
  /** Polled apart from the inbox, which keeps its "New" marks while it is open. */
  latestNotices: read(() => call('GET /me/notices'), { providesTags: ['Unread'] }),
  wantedNotices: read(() => call('GET /me/notice-settings'), { providesTags: ['NoticeSettings'] }),
}));
