export { CityEventView } from './view/CityEventView';
