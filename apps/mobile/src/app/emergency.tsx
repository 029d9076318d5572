export { EmergencyView as default } from '@/pages/emergency';
