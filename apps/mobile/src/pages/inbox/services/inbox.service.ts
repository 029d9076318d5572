import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onSuccess } from '@/lib/api/tags';

export const { useNoticesInfiniteQuery, useMarkNoticesReadMutation } = defineEndpoints(({ list, write }) => ({
  notices: list(() => call('GET /me/notices'), { providesTags: ['Notices'] }),
  markNoticesRead: write((upTo: number) => call('POST /me/notices/read', { body: { upTo } }), {
    invalidatesTags: onSuccess(['Unread']),
  }),
}));
