export type GeoPoint = { lat: number; lon: number };

const EARTH_RADIUS_METRES = 6_371_000;

export const radiansOf = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function metresBetween(from: GeoPoint, to: GeoPoint): number {
  const haversine = (degrees: number) => Math.sin(radiansOf(degrees) / 2) ** 2;
  const central =
    haversine(to.lat - from.lat) +
    Math.cos(radiansOf(from.lat)) * Math.cos(radiansOf(to.lat)) * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, central)));
}

/** Whole metres below 1 km, else kilometres to one decimal. The unit is chosen after rounding. */
export function roundDistance(metres: number): { unit: 'm' | 'km'; value: number } {
  const whole = Math.round(metres);
  return whole < 1000 ? { unit: 'm', value: whole } : { unit: 'km', value: Math.round(metres / 100) / 10 };
}
