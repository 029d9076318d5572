import type { Page } from '@city-guide/contract/common/paging';
import type { BlockedMember } from '@city-guide/contract/members/blocks';

import { backend, cursorPaging } from '@/lib/api/backend';

export const { useBlockedMembersInfiniteQuery, useLiftBlockMutation } = backend.injectEndpoints({
  endpoints: (build) => ({
    blockedMembers: build.infiniteQuery<Page<BlockedMember>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/me/blocks', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
    }),
    liftBlock: build.mutation<void, string>({
      query: (memberId) => ({ url: `/me/blocks/${memberId}`, method: 'DELETE' }),
      invalidatesTags: (_, error) => (error ? [] : ['Blocks']),
    }),
  }),
});
