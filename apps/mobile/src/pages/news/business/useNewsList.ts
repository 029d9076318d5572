import { useStoriesInfiniteQuery } from '../services/stories';

export const useNewsList = () => useStoriesInfiniteQuery();
