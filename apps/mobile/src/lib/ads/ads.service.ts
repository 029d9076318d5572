import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';

export const adsApi = defineEndpoints(({ read, list }) => ({
  /** Each query string has its own entry, so a late reply replaces no other. */
  ads: list(
    (query: string, cursor) =>
      call('GET /ads', { query: cursor ? query : `${query && `${query}&`}withCounts=true` }),
    { providesTags: ['Ads', 'Blocks'] },
  ),
  ad: read((id: string) => call('GET /ads/:id', { id }), {
    providesTags: (_, __, id) => [{ type: 'Ad', id }, 'Blocks'],
  }),
}));
