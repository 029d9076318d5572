import type { Me } from '@city-guide/contract/members/me';

import { backend } from '../api/backend';
import { memberRecognised } from '../store/kept';

export const sessionApi = backend.injectEndpoints({
  endpoints: (build) => ({
    me: build.query<Me, void>({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: (_, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => void dispatch(memberRecognised(data.id)),
          () => {},
        ),
    }),
    revokeSession: build.mutation<void, void>({
      query: () => ({ url: '/me/sign-out', method: 'POST' }),
      extraOptions: { anonymous: true },
    }),
  }),
});
