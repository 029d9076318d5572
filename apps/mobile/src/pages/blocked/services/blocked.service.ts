import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useBlockedMembersInfiniteQuery } = defineEndpoints(({ list }) => ({
  blockedMembers: list(() => call('GET /me/blocks'), { providesTags: ['Blocks'] }),
}));
