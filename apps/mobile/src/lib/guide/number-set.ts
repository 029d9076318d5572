import type { EmergencyNumber } from '@city-guide/contract/guide/emergency';

/** The numbers as the server had them at one time. */
export type NumberSet = { numbers: EmergencyNumber[]; takenAt: number };
