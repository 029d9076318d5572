import { formatPrice } from '@city-guide/contract/board/facts';
import type { OwnAd } from '@city-guide/contract/board/views';

import { useCity } from '../useCity';

/** Empty for a draft with no price, and until a first start has learnt the city's currency. */
export function usePriceText({
  price,
  priceType,
  attributes,
  intent,
}: Pick<OwnAd, 'price' | 'priceType' | 'attributes'> & Partial<Pick<OwnAd, 'intent'>>) {
  const city = useCity();
  return city && price !== null ? formatPrice({ price, priceType, attributes, intent }, city) : '';
}
