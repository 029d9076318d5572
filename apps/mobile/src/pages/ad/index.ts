export { AdView } from './view/AdView';
