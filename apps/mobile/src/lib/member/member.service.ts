import { call, type Call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { onReply } from '../api/lifecycle';
import { admitMember } from './turn';

const withToken = <Reply>(request: Call<Reply>, token: string): Call<Reply> => ({
  ...request,
  headers: { Authorization: `Bearer ${token}` },
});

const UNPROMPTED = { extraOptions: { anonymous: true } };

export const memberApi = defineEndpoints(({ read, write }) => ({
  me: read(() => call('GET /me'), {
    providesTags: ['Me'],
    onQueryStarted: onReply((member) => admitMember(member)),
  }),
  holderOf: write((token: string) => withToken(call('GET /me'), token), UNPROMPTED),
  revokeToken: write((token: string) => withToken(call('POST /me/sign-out'), token), UNPROMPTED),
  deleteMe: write(() => call('DELETE /me')),
}));
