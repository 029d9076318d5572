import type { NoticePage, NoticeSettings } from '@city-guide/contract/board/notices';

import { backend, cursorPaging } from '../api/backend';

export const noticesApi = backend
  .enhanceEndpoints({ addTagTypes: ['Notices', 'Unread', 'NoticeSettings'] })
  .injectEndpoints({
    endpoints: (build) => ({
      notices: build.infiniteQuery<NoticePage, void, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({ url: '/me/notices', params: { cursor: pageParam } }),
        providesTags: ['Notices'],
      }),
      /** Polled apart from the inbox, which keeps its "New" marks while it is open. */
      latestNotices: build.query<NoticePage, void>({ query: () => '/me/notices', providesTags: ['Unread'] }),
      markNoticesRead: build.mutation<unknown, number>({
        query: (upTo) => ({ url: '/me/notices/read', method: 'POST', data: { upTo } }),
        invalidatesTags: (_, error) => (error ? [] : ['Unread']),
      }),
      wantedNotices: build.query<NoticeSettings, void>({
        query: () => '/me/notice-settings',
        providesTags: ['NoticeSettings'],
      }),
    }),
  });
