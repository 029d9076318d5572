import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cityDate, cityDay } from './city-time';

test('a day is 23 hours long when the clocks go forward', () => {
  const { start, end } = cityDay('2026-03-29', 'Europe/Dublin');
  expect([start.toISOString(), end.toISOString()]).toEqual([
    '2026-03-29T00:00:00.000Z',
    '2026-03-29T23:00:00.000Z',
  ]);
});

test('every instant lies in the day of its own date', () => {
  const instant = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  const zone = fc.constantFrom('Europe/Dublin', 'Pacific/Kiritimati', 'America/Santiago', 'Asia/Kathmandu');
  fc.assert(
    fc.property(instant, zone, (now, timeZone) => {
      const { start, end } = cityDay(cityDate(now, timeZone), timeZone);
      expect(start <= now && now < end).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
