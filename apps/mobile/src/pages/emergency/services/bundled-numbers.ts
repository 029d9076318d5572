import { SAMPLE_EMERGENCY_NUMBERS } from '@city-guide/contract/guide/sample-emergency-numbers';

import type { NumberSet } from '@/lib/store/stored';

/** The sample city's. In a real city's build, `scripts/emergency-numbers.cjs` puts the city's own in this file's place. */
export const bundledNumbers: NumberSet & { isSample: boolean } = {
  numbers: SAMPLE_EMERGENCY_NUMBERS,
  takenAt: 0,
  isSample: true,
};
