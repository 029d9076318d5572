import { metresBetween, type GeoPoint } from '@city-guide/contract/guide/distance';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useCity } from '@/hooks/useCity';
import { useOnReturn } from '@/hooks/useOnReturn';
import { locate, openLocationSettings } from '@/lib/location/locate';

type Order = { by: 'name' | 'refused' | 'locating' | 'here' | 'centre' | 'spot'; origin?: GeoPoint };

const NEAR_ME: Order['by'][] = ['locating', 'here', 'centre'];
/** A fix wanders by this many metres, and following it would send the list back to its top. */
const JITTER = 25;

/**
 * How the directory is sorted: by name, or by distance from the phone, the city centre or a spot on the map. The
 * phone is located again for each new `search`, and on each return to the screen or the app.
 */
export function usePlaceOrder(search: string) {
  const isFocused = useIsFocused();
  const centre = useCity()?.centre;
  const [order, setOrder] = useState<Order>({ by: 'name' });
  const lastChoice = useRef(order);

  function choose(next: Order) {
    lastChoice.current = next;
    setOrder(next);
  }

  async function takeFix(mayAsk: boolean) {
    const asked = { ...lastChoice.current };
    lastChoice.current = asked;
    const fix = await locate({ mayAsk });
    if (lastChoice.current !== asked) return;
    if (fix === 'refused') choose({ by: 'refused' });
    else if (fix === 'unavailable') choose({ by: 'centre', origin: centre });
    else if (asked.by !== 'here' || !asked.origin || metresBetween(asked.origin, fix) > JITTER)
      choose({ by: 'here', origin: fix });
  }

  function setNearMe(isOn: boolean) {
    choose({ by: isOn ? 'locating' : 'name' });
    if (isOn) void takeFix(true);
  }

  function relocate() {
    const { by } = lastChoice.current;
    if (by === 'here' || by === 'centre') void takeFix(false);
  }

  const onArrival = useEffectEvent(relocate);
  useEffect(() => {
    if (isFocused) onArrival();
  }, [isFocused, search]);
  useOnReturn(relocate, isFocused);

  return {
    ...order,
    isNearMe: NEAR_ME.includes(order.by),
    setNearMe,
    relocate,
    sortFrom: ({ lat, lon }: GeoPoint) => choose({ by: 'spot', origin: { lat, lon } }),
    openLocationSettings,
  };
}

export type PlaceOrder = ReturnType<typeof usePlaceOrder>;
