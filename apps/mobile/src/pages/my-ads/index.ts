export { MyAdsView } from './view/MyAdsView';
