import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useSellerQuery } = defineEndpoints(({ read }) => ({
  seller: read((id: string) => call('GET /sellers/:id', { id }), { providesTags: ['Blocks'] }),
}));
