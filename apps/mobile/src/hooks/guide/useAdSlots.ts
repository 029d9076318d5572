import { IF_STALE } from '@/lib/api/freshness';
import { useAdSlotsQuery } from '@/lib/guide/guide.service';

export const useAdSlots = () => useAdSlotsQuery(undefined, IF_STALE).data?.items;
