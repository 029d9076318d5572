import { DAY, HOUR } from '@city-guide/contract/common/durations';
import { cityDate, cityInstant } from '@city-guide/contract/guide/city-time';
import type { GeoPoint } from '@city-guide/contract/guide/distance';
import type { Forecast, ForecastDay } from '@city-guide/contract/guide/forecast';
import { SKY_CONDITIONS } from '@city-guide/contract/guide/kinds';
import { getPosition } from 'suncalc';

import { i18n } from '../i18n';
import { keptValue } from '../store/kept-value';

/** Some providers give every third hour. A reading farther from now says nothing of the present. */
const READING_LASTS = 3 * HOUR;

/** Outlives signing out and a provider that stops sending forecasts. */
export const lastForecast = keptValue('device', 'forecast');

export const skyOf = (condition: string) => SKY_CONDITIONS.find((known) => known === condition);

export function writeSky(condition: string) {
  const sky = skyOf(condition);
  return sky ? i18n.t(`weather:sky.${sky}`) : condition;
}

// Adding 0 turns the -0 of a rounded -0.3 into 0.
export const writeDegrees = (celsius: number) =>
  i18n.t('weather:degrees', { value: Math.round(celsius) + 0 });

export const writeRange = ({ tempMax, tempMin }: ForecastDay) =>
  i18n.t('weather:range', { high: writeDegrees(tempMax), low: writeDegrees(tempMin) });

/**
 * The forecast from now on, with the next 24 hours. `current` is missing where no hour is near. One saved so long ago
 * that its days have passed is given whole, as `isPast`.
 */
export function outlookOf(forecast: Forecast, now: Date, timeZone: string, centre?: GeoPoint) {
  const today = cityDate(now, timeZone);
  const coming = forecast.days.filter((day) => day.date >= today);
  const isPast = coming.length === 0;
  const days = isPast ? forecast.days : coming;
  const [day] = days;
  if (!day) return undefined;

  const isNightAt = (at: Date) =>
    centre !== undefined && getPosition(at, centre.lat, centre.lon).altitude < 0;
  const readings = coming
    .slice(0, 2)
    .flatMap(({ date, hourly }) =>
      hourly.map((hour) => {
        const at = cityInstant(date, hour.time, timeZone);
        return {
          ...hour,
          key: `${date} ${hour.time}`,
          ahead: at.getTime() - now.getTime(),
          isNight: isNightAt(at),
        };
      }),
    )
    .filter(({ ahead }) => ahead > -READING_LASTS && ahead <= DAY - HOUR)
    .sort((a, b) => a.ahead - b.ahead);
  const begun = readings.filter(({ ahead }) => ahead <= 0).length;
  const hours = readings.slice(Math.max(0, begun - 1));
  const [nearest] = hours;
  const current = nearest && nearest.ahead <= HOUR ? { ...nearest, isNight: isNightAt(now) } : undefined;
  return { day, isToday: day.date === today, isPast, current, hours, days, updatedAt: forecast.updatedAt };
}

export type Outlook = NonNullable<ReturnType<typeof outlookOf>>;
