import type { GeoPoint } from '@city-guide/contract/guide/distance';
import { useRef, useState } from 'react';

import { useCity } from '@/hooks/useCity';
import { locate, openLocationSettings } from '@/lib/location/locate';

type Order = { by: 'name' | 'refused' | 'locating' | 'here' | 'centre' | 'spot'; origin?: GeoPoint };

const NEAR_ME: Order['by'][] = ['locating', 'here', 'centre'];

/** How the directory is sorted: by name, or by distance from the phone, the city centre or a spot on the map. */
export function usePlaceOrder() {
  const centre = useCity()?.centre;
  const [order, setOrder] = useState<Order>({ by: 'name' });
  const lastChoice = useRef(order);

  function choose(next: Order) {
    lastChoice.current = next;
    setOrder(next);
  }

  async function setNearMe(isOn: boolean) {
    const choice: Order = { by: isOn ? 'locating' : 'name' };
    choose(choice);
    if (!isOn) return;
    const fix = await locate();
    if (lastChoice.current !== choice) return;
    if (fix === 'refused') choose({ by: 'refused' });
    else choose(fix === 'unavailable' ? { by: 'centre', origin: centre } : { by: 'here', origin: fix });
  }

  return {
    ...order,
    isNearMe: NEAR_ME.includes(order.by),
    setNearMe,
    sortFrom: ({ lat, lon }: GeoPoint) => choose({ by: 'spot', origin: { lat, lon } }),
    openLocationSettings,
  };
}

export type PlaceOrder = ReturnType<typeof usePlaceOrder>;
