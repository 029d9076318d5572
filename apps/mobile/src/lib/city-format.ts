import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './i18n';

type Moment = string | number | Date;
type Conventions = { locale?: string; timeZone?: string; currency?: string };

/** Numbers and dates as the city writes them. Whatever is not known yet follows the device. */
export function createFormat({ locale, timeZone, currency }: Conventions) {
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const withDigits = (digits: number) =>
    new Intl.NumberFormat(locale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const amounts = withDigits(0);
  const inCity = { in: timeZone ? tz(timeZone) : undefined };

  // Making a formatter costs far more than using one, and a list formats a date in every row.
  const formatters = new Map<string, Intl.DateTimeFormat>();
  function date(moment: Moment, options: Intl.DateTimeFormatOptions) {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { timeZone, ...options });
    formatters.set(key, formatter);
    return formatter.format(new Date(moment));
  }

  const time = (moment: Moment) => date(moment, { timeStyle: 'short' });
  const day = (moment: Moment, now: Moment = Date.now()) =>
    date(moment, {
      day: 'numeric',
      month: 'short',
      year: isSameYear(moment, now, inCity) ? undefined : 'numeric',
    });

  return {
    locale: locale ?? numbers.resolvedOptions().locale,
    currency,
    number: (value: number) => numbers.format(value),
    money: (amount: number) => (Number.isInteger(amount) ? amounts : withDigits(2)).format(amount),
    currencySign: amounts.format(0).replace(numbers.format(0), '').trim(),
    date,
    time,
    day,
    month: (moment: Moment) => date(moment, { month: 'long', year: 'numeric' }),
    dayAndTime: (moment: Moment) => `${day(moment)}, ${time(moment)}`,
    /** "Today 09:12", "Yesterday" or "4 Jan". */
    recent(moment: Moment, now: Moment = Date.now()) {
      const daysAgo = differenceInCalendarDays(now, moment, inCity);
      if (daysAgo === 0) return i18n.t('todayAt', { time: time(moment) });
      return daysAgo === 1 ? i18n.t('yesterday') : day(moment, now);
    },
  };
}

export type CityFormat = ReturnType<typeof createFormat>;
