import type { City } from '@city-guide/contract/common/city';
import { TZDate } from '@date-fns/tz';

import { kindOf, toAdInput } from '@/lib/drafts/draft-input';
import type { DraftValues } from '@/lib/drafts/drafts';
import { useRules } from '@/lib/rules';

/** Reads the form by the same rules as the server. */
export function useAdReader(city: City) {
  const { adInputSchema, fieldFaultsOf } = useRules();
  return (values: DraftValues, isDraft = false) => {
    const currentYear = TZDate.tz(city.timeZone).getFullYear();
    const { data, error } = adInputSchema({ ...kindOf(values), city, currentYear, isDraft }).safeParse(
      toAdInput(values),
    );
    return { ad: data, faults: error ? fieldFaultsOf(error) : [] };
  };
}
