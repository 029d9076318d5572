import { DAY } from '@city-guide/contract/common/durations';
import type { EventSession } from '@city-guide/contract/guide/events';

import type { CityFormat } from '../city-format';
import { i18n } from '../i18n';

const YEAR = { year: 'numeric' } as const;

export const WEEKDAY_AND_DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

/** Writes a `YYYY-MM-DD` date, which no time zone may shift. A day of another year is written with its year. */
export function writeDate(
  format: CityFormat,
  date: string,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
) {
  const needsYear =
    options.day && format.date(date, { ...YEAR, timeZone: 'UTC' }) !== format.date(Date.now(), YEAR);
  return format.date(date, { ...options, ...(needsYear && YEAR), timeZone: 'UTC' });
}

/** A run, such as an exhibition, is known by its last day rather than by when it starts. */
export const runEnd = ({ startsAt, endsAt }: EventSession) =>
  endsAt && Date.parse(endsAt) - Date.parse(startsAt) >= DAY ? endsAt : undefined;

/** A session is past once it has started, and a run once it has ended. */
export const isPast = (session: EventSession, now: Date) =>
  new Date(runEnd(session) ?? session.startsAt) <= now;

/** "19:30", or "Until 20 Mar" for a run. */
export function writeSessionTime(format: CityFormat, session: EventSession) {
  const end = runEnd(session);
  return end
    ? i18n.t('events:until', { date: format.day(Date.parse(end) - 1) })
    : format.time(session.startsAt);
}
