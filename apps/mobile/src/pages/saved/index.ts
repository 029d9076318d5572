export { SavedView } from './view/SavedView';
