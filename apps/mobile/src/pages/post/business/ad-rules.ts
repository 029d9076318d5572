import { adInputSchema } from '@city-guide/contract/board/ad-input';
import type { City } from '@city-guide/contract/common/city';
import { TZDate } from '@date-fns/tz';

import type { DraftValues } from '@/pages/ads';

import { kindOf, toAdInput } from './draft-values';

/** Reads the form by the same rules as the server. */
export function readAd(values: DraftValues, city: City, isDraft = false) {
  const currentYear = TZDate.tz(city.timeZone).getFullYear();
  return adInputSchema({ ...kindOf(values), city, currentYear, isDraft }).safeParse(toAdInput(values));
}
