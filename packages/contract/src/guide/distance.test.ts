import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, roundDistance } from './distance';

test('a degree of the equator is 111.2 km, also across the date line', () => {
  expect(metresBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test('Dublin to London is 463 km', () => {
  const metres = metresBetween({ lat: 53.3498, lon: -6.2603 }, { lat: 51.5074, lon: -0.1278 });
  expect(Math.round(metres / 1000)).toBe(463);
});

test('is symmetric, and no detour is shorter', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(point, point, point, (a, b, c) => {
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a), 3);
      expect(metresBetween(a, b)).toBeLessThanOrEqual(metresBetween(a, c) + metresBetween(c, b) + 1);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 0, 'm'],
  [999.4, 999, 'm'],
  [999.6, 1, 'km'],
  [1249, 1.2, 'km'],
])('%d m shows as %d %s', (metres, value, unit) => {
  expect(roundDistance(metres)).toEqual({ value, unit });
});
