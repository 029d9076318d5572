import type { Me, MeChanges } from '@city-guide/contract/members/me';

import { backend } from '@/lib/api/backend';
import { sessionApi } from '@/lib/member/member.service';

export const { useChangeMeMutation, useDeleteMeMutation } = backend
  .enhanceEndpoints({ addTagTypes: ['resume'] })
  .injectEndpoints({
    endpoints: (build) => ({
      changeMe: build.mutation<Me, MeChanges>({
        query: (data) => ({ url: '/me', method: 'PATCH', data }),
        onQueryStarted: (_, { dispatch, queryFulfilled }) =>
          queryFulfilled.then(
            ({ data }) => void dispatch(sessionApi.util.upsertQueryData('me', undefined, data)),
            () => {},
          ),
        // Someone who stops being an employer keeps no résumés on the device.
        invalidatesTags: (me) => (me ? ['resume'] : []),
      }),
      // After a 401 the call is not repeated, since the next sign-in may be to another account.
      deleteMe: build.mutation<void, void>({
        query: () => ({ url: '/me', method: 'DELETE' }),
        extraOptions: { anonymous: true },
      }),
    }),
  });
