import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useSimilarAdsQuery } = defineEndpoints(({ read }) => ({
  similarAds: read((id: string) => call('GET /ads/:id/similar', { id }), { providesTags: ['Blocks'] }),
}));
