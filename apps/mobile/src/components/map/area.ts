import type { PlacePin } from '@city-guide/contract/guide/directory';
import { radiansOf, type GeoPoint } from '@city-guide/contract/guide/distance';

/** The part of the world on show: its centre, and its height and width in degrees. */
export type MapArea = GeoPoint & { height: number; width: number };

export type PinMapProps = {
  area: MapArea;
  pins: PlacePin[];
  /** Where the phone is. */
  here?: GeoPoint;
  chosenId?: string | null;
  /** Left out, the map is a still picture. */
  controls?: { onMove: (area: MapArea) => void; onPinPress: (pin: PlacePin) => void };
};

/** About 110 m. */
export const CLOSEST_HEIGHT = 0.001;
const FARTHEST_HEIGHT = 10;
const STREET_HEIGHT = 0.008;
const MARGIN = 1.35;
const PORTRAIT = 0.8;

export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** Degrees of longitude shrink towards the poles. */
export const lonScaleAt = (lat: number) => Math.max(0.01, Math.cos(radiansOf(lat)));

export function areaAround(points: GeoPoint[]): MapArea {
  const extent = (values: number[]) => ({
    middle: (Math.min(...values) + Math.max(...values)) / 2,
    span: (Math.max(...values) - Math.min(...values)) * MARGIN,
  });
  const lat = extent(points.map((point) => point.lat));
  const lon = extent(points.map((point) => point.lon));
  const scale = lonScaleAt(lat.middle);
  const height = Math.max(STREET_HEIGHT, lat.span, (lon.span * scale) / PORTRAIT);
  return { lat: lat.middle, lon: lon.middle, height, width: (height * PORTRAIT) / scale };
}

export function zoomed(area: MapArea, factor: number, { lat, lon }: GeoPoint = area): MapArea {
  const height = clamp(area.height / factor, CLOSEST_HEIGHT, FARTHEST_HEIGHT);
  return { lat, lon, height, width: (area.width * height) / area.height };
}

export const boundsOf = ({ lat, lon, height, width }: MapArea) => ({
  south: Math.max(-90, lat - height / 2),
  north: Math.min(90, lat + height / 2),
  west: Math.max(-180, lon - width / 2),
  east: Math.min(180, lon + width / 2),
});

export const pinKey = ({ lat, lon, count }: PlacePin) => `${lat},${lon},${count}`;
