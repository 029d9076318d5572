import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useLeisureCollectionsInfiniteQuery } = defineEndpoints(({ list }) => ({
  leisureCollections: list(() => call('GET /leisure-collections')),
}));
