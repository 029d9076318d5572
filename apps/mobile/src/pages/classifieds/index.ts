export { ClassifiedsView } from './view/ClassifiedsView';
