import { cityDate, wallClock } from '@city-guide/contract/guide/city-time';
import type { Forecast, ForecastDay } from '@city-guide/contract/guide/forecast';
import { SKY_CONDITIONS } from '@city-guide/contract/guide/kinds';

import { i18n } from '../i18n';
import { keptValue } from '../store/kept-value';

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

/** The forecast from now on. One saved so long ago that its days have passed is given whole. */
export function outlookOf(forecast: Forecast, now: Date, timeZone: string) {
  const today = cityDate(now, timeZone);
  const coming = forecast.days.filter((day) => day.date >= today);
  const days = coming.length > 0 ? coming : forecast.days;
  const [day] = days;
  if (!day) return undefined;
  const isToday = day.date === today;
  const allHours = [...day.hourly].sort((a, b) => a.time.localeCompare(b.time));
  const timeNow = wallClock(now, timeZone).toISOString().slice(11, 16);
  const begun = isToday ? allHours.filter(({ time }) => time <= timeNow).length : 0;
  const hours = allHours.slice(Math.max(0, begun - 1));
  const current = (isToday && hours[0]) || { temp: day.tempMax, condition: day.condition };
  return { day, isToday, current, hours, days, updatedAt: forecast.updatedAt };
}

export type Outlook = NonNullable<ReturnType<typeof outlookOf>>;
