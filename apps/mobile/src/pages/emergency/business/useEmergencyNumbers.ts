import { useEmergencyRefresh } from '@/hooks/guide/useEmergencyRefresh';
import { useCity } from '@/hooks/useCity';
import { fetchedNumbers } from '@/lib/guide/emergency-numbers.service';
import { useKept } from '@/lib/store/kept-value';

import { bundledNumbers } from '../services/bundled-numbers';

/** The newer of the fetched and the bundled numbers. It never waits for the network. */
export function useEmergencyNumbers() {
  useEmergencyRefresh();
  const fetched = useKept(fetchedNumbers);
  const isRealCity = useCity()?.isSample === false;
  if (fetched.numbers.length > 0 && fetched.takenAt >= bundledNumbers.takenAt) return fetched.numbers;
  return bundledNumbers.isSample && isRealCity ? [] : bundledNumbers.numbers;
}
