export { PhotoReportView as default } from '@/pages/photo-report';
