export { EmergencyView } from './view/EmergencyView';
