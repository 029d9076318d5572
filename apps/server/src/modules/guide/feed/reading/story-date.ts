import type { City } from '@city-guide/contract/common/city';
import { foldText } from '@city-guide/contract/common/fold';
import { tzOffset } from '@date-fns/tz';
import { strict } from 'chrono-node/en';

const MAX_LENGTH = 100;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const EVERY_LANGUAGE = Intl.DateTimeFormat.supportedLocalesOf(
  LETTERS.flatMap((a) => LETTERS.map((b) => a + b)),
);

const DAY_FORMS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/,
  /(?<!\d)(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4})/,
  /(?<!\d)(?<day>1[3-9]|[23]\d)\/(?<month>\d\d?)\/(?<year>\d{4})/,
  /(?<!\d)(?<month>\d\d?)\/(?<day>1[3-9]|[23]\d|\k<month>)\/(?<year>\d{4})/,
  /(?<month>\p{L}+) (?<day>\d\d?) (?<time>\d\d:.*) (?<year>\d{4})$/u,
  /(?<!\d)(?<day>\d\d?)(?:st|nd|rd|th|er|\.)?[ -](?:de )?(?<month>[\p{L}\p{M}]+)\.?,?[ -](?:de )?(?<year>\d{4}|\d\d(?![\d:]))/u,
  /(?<month>\p{L}+)\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})/u,
];

const monthNames = new Map<string, string[][]>();

/** For each month, its long and short names in a language, alone and as declined after a day. */
function monthNamesIn(language: string): string[][] {
  const known = monthNames.get(language);
  if (known) return known;
  const formats = (['long', 'short'] as const).flatMap((month) =>
    ([undefined, 'numeric'] as const).map(
      (day) => new Intl.DateTimeFormat(language, { month, day, calendar: 'gregory', timeZone: 'UTC' }),
    ),
  );
  const names = Array.from({ length: 12 }, (_, month) =>
    formats
      .flatMap((format) => format.formatToParts(Date.UTC(2027, month)))
      .flatMap(({ type, value }) => (type === 'month' ? foldText(value) : [])),
  );
  monthNames.set(language, names);
  return names;
}

/** The first group of languages that knows the word decides, if it agrees: `listopad` is two different months. */
function monthNamed(word: string, groups: string[][]): number | undefined {
  // Windows and older Java shorten März to Mrz, which `Intl` does not know.
  const start = foldText(word).replace(/^mrz$/, 'mar');
  for (const languages of groups) {
    const [month, other] = new Set(
      languages.flatMap((language) =>
        monthNamesIn(language).flatMap((names, index) =>
          names.some((name) => name.startsWith(start)) ? index + 1 : [],
        ),
      ),
    );
    if (month) return other ? undefined : month;
  }
  return undefined;
}

/** A time of day and its zone as chrono reads them. Without seconds, it would take `10:00-05:00` for a range. */
const clockIn = (text: string) =>
  /\d.*/
    .exec(text)?.[0]
    .replace(
      /^(\d\d?)[:.h](\d\d)(?:[:.](\d\d))?/,
      (_, hour, minute, second = '00') => `${hour}:${minute}:${second}`,
    )
    .replace(/(?<=\.\d{3})\d+| (?=[+-]\d)/g, '')
    .replace(/(?<=\d) ?Z$/i, ' UTC') ?? '00:00';

/** What the city itself calls its zone in winter and in summer, since `IST` is Dublin's as well as Delhi's. */
function ownZoneNames({ phoneRegion, timeZone }: City): Record<string, number> {
  const format = new Intl.DateTimeFormat(`en-${phoneRegion}`, { timeZone, timeZoneName: 'short' });
  const seasons = [new Date('2027-01-15'), new Date('2027-07-15')];
  return Object.fromEntries(
    seasons.map((day) => [format.formatToParts(day).at(-1)?.value, tzOffset(timeZone, day)]),
  );
}

/**
 * Reads a news feed's dates as ISO 8601: with no offset where they name no zone, which makes them the city's time.
 * Gives nothing for a date that could be either of two days, such as `01/02/2027`.
 */
export function storyDateReader(city: City, feedLanguage = '') {
  const declared = EVERY_LANGUAGE.filter((language) => language === feedLanguage.slice(0, 2).toLowerCase());
  const groups = [['en'], declared, [city.locale], EVERY_LANGUAGE];
  // Left to itself, chrono would move CET to summer time.
  const timezones = { CET: 60, MEZ: 60, MESZ: 120, UT: 0, Z: 0, ...ownZoneNames(city) };

  return (written: string): string | undefined => {
    const text = written.slice(0, MAX_LENGTH).replace(/\s+/g, ' ').trim();
    const found = DAY_FORMS.map((form) => form.exec(text)).find(Boolean);
    if (!found?.groups) return undefined;
    const {
      year = '',
      month: name = '',
      day = '',
      time = text.slice(found.index + found[0].length),
    } = found.groups;
    const month = Number(name) || monthNamed(name, groups);
    const [result] = month
      ? strict.parse(`${month}/${day}/${year} ${clockIn(time)}`, { timezone: 0 }, { timezones })
      : [];
    if (
      !result?.start.isCertain('year') ||
      !result.start.isCertain('hour') ||
      result.start.get('month') !== month
    )
      return undefined;
    const moment = result.date().toISOString();
    return result.start.isCertain('timezoneOffset') ? moment : moment.slice(0, -1);
  };
}
