export { CityEventView as default } from '@/pages/event';
