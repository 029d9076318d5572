export { PhotoReportsView as default } from '@/pages/photo-reports';
