import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onSuccess } from '@/lib/api/tags';

export const { useBlockedMembersInfiniteQuery, useLiftBlockMutation } = defineEndpoints(
  ({ list, write }) => ({
    blockedMembers: list(() => call('GET /me/blocks'), { providesTags: ['Blocks'] }),
    liftBlock: write((id: string) => call('DELETE /me/blocks/:id', { id }), {
      invalidatesTags: onSuccess(['Blocks']),
    }),
  }),
);
