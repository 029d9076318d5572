import { useAdSlotsQuery } from '@/lib/guide/guide.service';

export const useAdSlots = () => useAdSlotsQuery().data?.items;
