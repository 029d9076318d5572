import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { usePromotionsInfiniteQuery } = defineEndpoints(({ list }) => ({
  promotions: list((query: { category?: string }) => call('GET /promotions', { query })),
}));
