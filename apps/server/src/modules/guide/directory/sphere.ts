import { radiansOf, type GeoPoint } from '@city-guide/contract/guide/distance';

export function onUnitSphere({ lat, lon }: GeoPoint) {
  const ring = Math.cos(radiansOf(lat));
  return {
    x: ring * Math.cos(radiansOf(lon)),
    y: ring * Math.sin(radiansOf(lon)),
    z: Math.sin(radiansOf(lat)),
  };
}
