import { useCity } from '@/hooks/useCity';
import { useFreshness } from '@/hooks/useFreshness';
import { useKept } from '@/lib/store/kept-value';

import { bundledNumbers } from '../services/bundled-numbers';
import { fetchedNumbers, useEmergencyNumbersQuery } from '../services/emergency-numbers';

/** Keeps the saved numbers current, so that they are there before the screen is first needed. */
export function useEmergencyRefresh() {
  useFreshness(useEmergencyNumbersQuery(undefined, { refetchOnMountOrArgChange: true }), { visible: true });
}

/** The newer of the fetched and the bundled numbers. It never waits for the network. */
export function useEmergencyNumbers() {
  useEmergencyRefresh();
  const fetched = useKept(fetchedNumbers);
  const isRealCity = useCity()?.isSample === false;
  if (fetched.numbers.length > 0 && fetched.takenAt >= bundledNumbers.takenAt) return fetched.numbers;
  return bundledNumbers.isSample && isRealCity ? [] : bundledNumbers.numbers;
}
