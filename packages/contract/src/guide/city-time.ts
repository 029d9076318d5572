import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY } from '../common/durations';

/** A date whose UTC fields read as the city's clocks do at an instant. */
export function wallClock(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + tzOffset(timeZone, instant) * 60_000);
}

/** The calendar date, as `YYYY-MM-DD`, that the city's clocks show at an instant. */
export function cityDate(instant: Date, timeZone: string): string {
  return wallClock(instant, timeZone).toISOString().slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** The instant at which the city's clocks show `HH:mm` on a date. */
export function cityInstant(date: string, time: string, timeZone: string): Date {
  const wall = new Date(`${date}T${time}Z`);
  const zoned = new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    timeZone,
  );
  return new Date(zoned.getTime());
}

/** A city's day, which is 23 or 25 hours long when the clocks change. `end` is exclusive. */
export function cityDay(date: string, timeZone: string): { start: Date; end: Date } {
  return {
    start: cityInstant(date, '00:00', timeZone),
    end: cityInstant(shiftDate(date, 1), '00:00', timeZone),
  };
}
