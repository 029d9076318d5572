import { useStoriesInfiniteQuery } from '../services/news-list.service';

export const useNewsList = () => useStoriesInfiniteQuery();
