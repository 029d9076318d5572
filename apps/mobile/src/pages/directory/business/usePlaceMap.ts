import type { PlacePin } from '@city-guide/contract/guide/directory';
import { metresBetween } from '@city-guide/contract/guide/distance';
import { useState } from 'react';

import { useShownData } from '@/components/Loadable';
import { areaAround, boundsOf, CLOSEST_HEIGHT, zoomed } from '@/components/map/area';

import { usePlacePinsQuery } from '../services/directory.service';
import type { PlaceMapInput } from '../types/directory.types';

const CLUSTER_ZOOM = 4;
/** In metres. From farther away, taking in the phone would shrink the city to a dot. */
const WITHIN_REACH = 10_000;

export function usePlaceMap({ filter, listed, here, onStack }: PlaceMapInput) {
  const isNear = here && listed.some((place) => metresBetween(here, place) < WITHIN_REACH);
  const [area, setArea] = useState(() => areaAround(isNear ? [here, ...listed] : listed));
  const [chosen, setChosen] = useState<PlacePin>();
  const query = usePlacePinsQuery({ ...filter, ...boundsOf(area) });
  const answer = useShownData(query);
  const saved = listed.map(({ id, name, lat, lon }) => ({ id, name, lat, lon, count: 1 }));
  const pins = answer?.items ?? (query.error ? saved : (query.data?.items ?? []));

  function onPinPress(pin: PlacePin) {
    setChosen(pin);
    if (pin.count === 1) return;
    if (area.height > CLOSEST_HEIGHT * 2) setArea(zoomed(area, CLUSTER_ZOOM, pin));
    else onStack(pin);
  }

  return {
    chosen,
    area,
    here,
    pins,
    controls: { onMove: setArea, onPinPress },
    isEmpty: answer?.items.length === 0,
  };
}
