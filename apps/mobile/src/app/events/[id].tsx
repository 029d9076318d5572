export { CityEventView as default } from '@/pages/city-event';
