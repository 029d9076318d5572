export { NewsListView } from './view/NewsListView';
