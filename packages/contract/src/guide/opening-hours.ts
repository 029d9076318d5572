import { wallClock } from './city-time';

/** Weekday 0 is Sunday. A `close` before `open` falls on the next day; equal times mean all day. */
export type OpeningSpan = { weekday: number; open: string; close: string };

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function isAllDay({ open, close }: OpeningSpan): boolean {
  return minutesOf(open) === minutesOf(close) % DAY_MINUTES;
}

function covers(span: OpeningSpan, minuteOfWeek: number): boolean {
  const open = isAllDay(span) ? 0 : minutesOf(span.open);
  const length = isAllDay(span) ? DAY_MINUTES : (minutesOf(span.close) - open + DAY_MINUTES) % DAY_MINUTES;
  const sinceOpening = (minuteOfWeek - span.weekday * DAY_MINUTES - open + WEEK_MINUTES) % WEEK_MINUTES;
  return sinceOpening < length;
}

/** Whether a place is open at an instant by the city's clocks; `unknown` when it lists no hours. */
export function openingState(
  hours: readonly OpeningSpan[],
  instant: Date,
  timeZone: string,
): 'open' | 'closed' | 'unknown' {
  if (hours.length === 0) return 'unknown';
  const local = wallClock(instant, timeZone);
  const minuteOfWeek = local.getUTCDay() * DAY_MINUTES + local.getUTCHours() * 60 + local.getUTCMinutes();
  return hours.some((span) => covers(span, minuteOfWeek)) ? 'open' : 'closed';
}
