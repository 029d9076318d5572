import type { PlacePin } from '@city-guide/contract/guide/directory';
import { useState } from 'react';

import { useShownData } from '@/components/Loadable';
import { areaAround, boundsOf, CLOSEST_HEIGHT, zoomed } from '@/components/map/area';

import { usePlacePinsQuery } from '../services/directory.service';
import type { PlaceMapInput } from '../types/directory.types';

const CLUSTER_ZOOM = 4;

export function usePlaceMap({ filter, listed, onStack }: PlaceMapInput) {
  const [area, setArea] = useState(() => areaAround(listed));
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
    pins,
    controls: { onMove: setArea, onPinPress },
    isEmpty: answer?.items.length === 0,
  };
}
