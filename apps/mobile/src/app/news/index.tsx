export { NewsListView as default } from '@/pages/news-list';
