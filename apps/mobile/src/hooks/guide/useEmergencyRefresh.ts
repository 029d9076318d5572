import { useEmergencyNumbersQuery } from '@/lib/guide/emergency-numbers.service';

import { useFreshness } from '../useFreshness';

/** Keeps the saved numbers current, so that they are there before the screen is first needed. */
export function useEmergencyRefresh() {
  useFreshness(useEmergencyNumbersQuery(undefined, { refetchOnMountOrArgChange: true }), { visible: true });
}
