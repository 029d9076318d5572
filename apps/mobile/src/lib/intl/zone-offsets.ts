import { SECOND } from '@city-guide/contract/common/durations';

type DateTimeFormat = typeof Intl.DateTimeFormat;

const CLOCK_FACE = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
} as const;

/** Reads "12/15/2026, 24:05:00" as a time in UTC. A phone set to a 12-hour clock may write "12:05:00 AM" instead. */
function readClock(text: string) {
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = text.match(/\d+/g)?.map(Number) ?? [];
  const half = /[AP]M/.exec(text)?.[0];
  return Date.UTC(
    year,
    month - 1,
    day,
    half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour % 24,
    minute,
    second,
  );
}

/**
 * Adds as much of `timeZoneName: 'longOffset'` as @date-fns/tz uses, by comparing a zone's clocks with UTC. A full
 * polyfill would load every date format and every zone at each cold start, and its zones would age with the build.
 */
export function withZoneOffsets(System: DateTimeFormat): DateTimeFormat {
  function offsetsOf(timeZone?: string) {
    const clock = new System('en-US', { ...CLOCK_FACE, timeZone });
    return {
      format(moment: Date | number) {
        const instant = Math.floor(Number(moment) / SECOND) * SECOND;
        const ahead = readClock(clock.format(instant)) - instant;
        return `GMT${ahead < 0 ? '-' : '+'}${new Date(Math.abs(ahead)).toISOString().slice(11, 19)}`;
      },
    };
  }
  return new Proxy(System, {
    construct: (_, [locale, options]: ConstructorParameters<DateTimeFormat>) =>
      options?.timeZoneName === 'longOffset' ? offsetsOf(options.timeZone) : new System(locale, options),
  });
}
