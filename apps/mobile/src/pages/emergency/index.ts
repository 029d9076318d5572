export { EmergencyView } from './view/EmergencyView';
export { useEmergencyRefresh } from './business/useEmergencyNumbers';
