import { DAY } from '@city-guide/contract/common/durations';
import type { EventSession } from '@city-guide/contract/guide/events';

import type { CityFormat } from '../city-format';
import { i18n } from '../i18n';

export const WEEKDAY_AND_DAY = { weekday: 'short', day: 'numeric', month: 'short' } as const;

/** Writes a `YYYY-MM-DD` date, which no time zone may shift. */
export const writeDate = (
  format: CityFormat,
  date: string,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
) => format.date(date, { ...options, timeZone: 'UTC' });

/** A run, such as an exhibition, is known by its last day rather than by when it starts. */
export const runEnd = ({ startsAt, endsAt }: EventSession) =>
  endsAt && Date.parse(endsAt) - Date.parse(startsAt) >= DAY ? endsAt : undefined;

/** "19:30", or "Until 20 Mar" for a run. */
export function writeSessionTime(format: CityFormat, session: EventSession) {
  const end = runEnd(session);
  return end
    ? i18n.t('events:until', { date: format.day(Date.parse(end) - 1) })
    : format.time(session.startsAt);
}
