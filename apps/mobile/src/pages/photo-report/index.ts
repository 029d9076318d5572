export { PhotoReportView } from './view/PhotoReportView';
