import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { onReply } from '../api/lifecycle';
import { memberRecognised } from '../store/kept';

export const memberApi = defineEndpoints(({ read, write }) => ({
  me: read(() => call('GET /me'), {
    providesTags: ['Me'],
    onQueryStarted: onReply(({ id }, dispatch) => dispatch(memberRecognised(id))),
  }),
  revokeSession: write(() => call('POST /me/sign-out'), { extraOptions: { anonymous: true } }),
}));
