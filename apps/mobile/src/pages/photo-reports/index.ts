export { PhotoReportsView } from './view/PhotoReportsView';
