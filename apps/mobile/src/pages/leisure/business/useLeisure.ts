import { useLeisureCollectionsInfiniteQuery } from '../services/collections';

export const useLeisure = () => useLeisureCollectionsInfiniteQuery();
