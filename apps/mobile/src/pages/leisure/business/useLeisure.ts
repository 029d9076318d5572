import { useLeisureCollectionsInfiniteQuery } from '../services/leisure.service';

export const useLeisure = () => useLeisureCollectionsInfiniteQuery();
