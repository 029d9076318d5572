export { LeisureView as default } from '@/pages/leisure';
