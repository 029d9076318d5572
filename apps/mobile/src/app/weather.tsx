export { WeatherView as default } from '@/pages/weather';
