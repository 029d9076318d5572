export { ClassifiedsView as default } from '@/pages/classifieds';
