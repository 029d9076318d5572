import { useFreshness } from '@/hooks/useFreshness';

import { useCityQuery } from '../services/shell.service';

/** Asks for the city at every start, which also tells at once whether the server can be reached. */
export function useCityRefresh() {
  useFreshness(useCityQuery(undefined, { refetchOnMountOrArgChange: true }), { visible: true });
}
