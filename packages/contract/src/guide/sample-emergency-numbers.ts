import type { EmergencyNumber } from './emergency';

/** The sample city's numbers, for its feed and for the phone bundle. Ireland keeps 020 91 for fiction. */
export const SAMPLE_EMERGENCY_NUMBERS: EmergencyNumber[] = [
  { service: 'Ambulance, fire and police', phone: '112', note: 'The real European emergency number' },
  { service: 'Doctor on call', phone: '020 912 3190', note: 'Sample number. Nights and weekends' },
  { service: 'Gas leaks', phone: '020 912 3191', note: 'Sample number. 24 hours' },
  { service: 'Power cuts', phone: '020 912 3192', note: 'Sample number. 24 hours' },
  { service: 'Burst pipes and flooding', phone: '020 912 3193', note: 'Sample number. 24 hours' },
].map((number, order) => ({ id: `sample-number-${order}`, order, ...number }));
