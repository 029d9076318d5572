export { WeatherView } from './view/WeatherView';
