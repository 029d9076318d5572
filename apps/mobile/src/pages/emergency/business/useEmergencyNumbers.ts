import { useEmergencyRefresh } from '@/hooks/guide/useEmergencyRefresh';
import { useCity } from '@/hooks/useCity';
import { fetchedNumbers } from '@/lib/guide/emergency-numbers.service';
import { phoneLines } from '@/lib/guide/phone-entries';
import { useKept } from '@/lib/store/kept-value';

import { bundledNumbers } from '../services/bundled-numbers';

/** The newer of the fetched and the bundled numbers. It never waits for the network. */
function useNewestNumbers() {
  useEmergencyRefresh();
  const fetched = useKept(fetchedNumbers);
  const isRealCity = useCity()?.isSample === false;
  if (fetched.numbers.length > 0 && fetched.takenAt >= bundledNumbers.takenAt) return fetched.numbers;
  return bundledNumbers.isSample && isRealCity ? [] : bundledNumbers.numbers;
}

/** A service with several numbers is listed once for each. What else its entry says goes with the note. */
export const useEmergencyNumbers = () =>
  useNewestNumbers().flatMap(({ id, service, phone, note }) =>
    phoneLines([phone]).map(({ remark, ...line }) => ({
      id,
      service,
      ...line,
      note: [remark, note].filter(Boolean).join('\n'),
    })),
  );
