import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cityInstant, shiftDate } from './city-time';
import { openingState } from './opening-hours';

const ZONE = 'Europe/Dublin';
const SUNDAY = '2026-07-05';
const stateAt = (hours, weekday, time) =>
  openingState(hours, cityInstant(shiftDate(SUNDAY, weekday), time, ZONE), ZONE);
const span = (weekday, open, close) => ({ weekday, open, close });

test.each([
  ['Monday night, on Tuesday at 01:00', [span(1, '18:00', '02:00')], 2, '01:00', 'open'],
  ['Monday night, on Monday at 01:00', [span(1, '18:00', '02:00')], 1, '01:00', 'closed'],
  ['Saturday night, on Sunday at 01:00', [span(6, '18:00', '02:00')], 0, '01:00', 'open'],
  ['the opening minute', [span(1, '09:00', '17:00')], 1, '09:00', 'open'],
  ['the closing minute', [span(1, '09:00', '17:00')], 1, '17:00', 'closed'],
  ['a lunch break', [span(1, '09:00', '13:00'), span(1, '14:00', '18:00')], 1, '13:30', 'closed'],
  ['until 24:00, at 23:59', [span(1, '09:00', '24:00')], 1, '23:59', 'open'],
  ['until 24:00, at midnight', [span(1, '09:00', '24:00')], 2, '00:00', 'closed'],
  ['00:00 to 24:00', [span(1, '00:00', '24:00')], 1, '00:00', 'open'],
  ['equal times, earlier that day', [span(1, '09:00', '09:00')], 1, '03:00', 'open'],
  ['equal times, the next day', [span(1, '09:00', '09:00')], 2, '03:00', 'closed'],
  ['no hours', [], 1, '12:00', 'unknown'],
])('%s', (_name, hours, weekday, time, expected) => {
  expect(stateAt(hours, weekday, time)).toBe(expected);
});

test('follows the clocks of the city, not those of the phone', () => {
  const onThePhone = new Date('2026-07-06T18:00+09:00');
  expect(openingState([span(1, '09:00', '17:00')], onThePhone, ZONE)).toBe('open');
  expect(openingState([span(1, '09:00', '17:00')], onThePhone, 'Asia/Tokyo')).toBe('closed');
});

test('agrees with reading the sign on the door', () => {
  const weekday = fc.integer({ min: 0, max: 6 });
  const time = fc
    .integer({ min: 0, max: 47 })
    .map((n) => new Date(n * 1_800_000).toISOString().slice(11, 16));
  const hours = fc.array(fc.record({ weekday, open: time, close: time }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(hours, weekday, time, (spans, day, now) => {
      const open = spans.some((s) => {
        if (s.open === s.close) return s.weekday === day;
        if (s.open < s.close) return s.weekday === day && s.open <= now && now < s.close;
        return (s.weekday === day && now >= s.open) || ((s.weekday + 1) % 7 === day && now < s.close);
      });
      expect(stateAt(spans, day, now)).toBe(open ? 'open' : 'closed');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
