// Finds ways to reach a seller in an ad's text, which is also full of years, mileages, models and part numbers.
import { foldText } from '@city-guide/contract/common/fold';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

/** From zero to nine in English, German and Polish, folded. */
const DIGIT_WORDS = new Map(
  [
    'zero null',
    'one eins jeden',
    'two zwei zwo dwa',
    'three drei trzy',
    'four vier cztery',
    'five funf fuenf piec',
    'six sechs szesc',
    'seven sieben siedem',
    'eight acht osiem',
    'nine neun dziewiec',
  ].flatMap((words, digit) => words.split(' ').map((word) => [word, String(digit)])),
);

const DATES =
  /(?<!\d[./]?)((\d\d?[./]){1,2}(19|20)\d\d|\d\d?[./]\d\d?[./]\d\d|(19|20)\d\d ?[-–/] ?(19|20)\d\d|0\d[/:]\d\d)(?![./]?\d)/g;
const DIGIT_RUN = /\+?\d(?:[ ()./*_–-]{0,3}\d){6,}/g;
const ENDS_IN_CUE =
  /\b(tel\p{L}*|\p{L}*phone|call|ring|text|mob\p{L}*|handy|whats ?app|viber|sms|[ck]onta[ck]t|\p{L}*dzwon\p{L}*)( me| us)?( on| at)?\W{0,4}$/u;
const STARTS_WITH_UNIT = /^ ?((t?km|kms|miles|kg|ccm?|mm|cm|ps|kw|hp|eur|euros?|zl|pln|rs)\b|[€£$₹])/;
const MOST_TRIES = 100;
/** Some numbering plans allow longer numbers, but in an ad those are ISBNs, bar codes and serial numbers. */
const LONGEST_NATIONAL = 11;

const inDigits = (text: string) =>
  foldText(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/(\p{L}+),?/gu, (whole, word: string) => DIGIT_WORDS.get(word) ?? whole)
    .replace(/(?<!\p{L})o(?=\d)|(?<=\d)o(?!\p{L})/gu, '0')
    .replace(DATES, '|');

/** Where a number is parted, counted in digits from its end. */
const breaksIn = (groups: string[]) => groups.slice(1).map((_, at) => groups.slice(at + 1).join('').length);

/** Without a word such as "call" or a dialling prefix, digits count only if they are a real number, and are grouped as that number usually is. */
function isPhone(groups: string[], isAnnounced: boolean, region: string) {
  const digits = groups.join('');
  const phone = parsePhoneNumberFromString(digits, region as CountryCode);
  if (!phone?.isPossible()) return false;
  if (isAnnounced || /^0[1-9]\d{8}/.test(digits)) return true;
  if (digits.length < 9 || !phone.isValid()) return false;
  if (phone.nationalNumber.length > LONGEST_NATIONAL && !digits.startsWith(phone.countryCallingCode))
    return false;
  if (digits.startsWith('0') || groups.slice(1).every((group) => group.length === 1)) return true;
  const usual = breaksIn(phone.formatInternational().match(/\d+/g) ?? []);
  return breaksIn(groups).every((at) => usual.includes(at));
}

export function holdsPhone(written: string, region: string): boolean {
  const text = inDigits(written);
  let tries = 0;
  for (const { 0: run, index } of text.matchAll(DIGIT_RUN)) {
    const before = text.slice(Math.max(0, index - 30), index);
    const after = text.slice(index + run.length, index + run.length + 8);
    const isAnnounced = run.startsWith('+') || ENDS_IN_CUE.test(before);
    const groups = [...(run.match(/\+?\d+/g) ?? [])];
    if (STARTS_WITH_UNIT.test(after)) groups.pop();
    if (!isAnnounced && /\p{L}$/u.test(before)) groups.shift();

    // A year or a model's number may stand right beside the phone.
    for (let from = 0; from < groups.length; from++) {
      // Zeros within a run are more often the thousands of a mileage than a dialling prefix.
      if (from > 0 && /^0+$/.test(groups[from] ?? '') && groups[from] !== '0') continue;
      for (let to = from + 1; to <= groups.length; to++) {
        const part = groups.slice(from, to);
        const { length } = part.join('');
        if (length > 17) break;
        if (length < 7) continue;
        if (isPhone(part, isAnnounced && from === 0, region)) return true;
        if (++tries >= MOST_TRIES) return false;
      }
    }
  }
  return false;
}

const LINK =
  /https?:\/\/|\bwww\.|\w ?(@|\(at\)|\[at\]) ?[\w-]+(\.| ?[([]dot[)\]] ?| dot )[a-z]{2}| dot com\b/i;
const SHORT_LINK = /\b[a-z]+\.(me|ly|gl|be|gd|co|to|cc)\/\w/;
const DOMAIN = /(?<=\p{L}[\p{L}\d-]{2,12})\.([a-z]{2,6})(?![\p{L}\d-])/giu;
const COMMON_ENDINGS = [
  'com',
  'net',
  'org',
  'info',
  'biz',
  'io',
  'eu',
  'ru',
  'xyz',
  'shop',
  'app',
  'co',
  'de',
  'pl',
  'ie',
  'uk',
  'me',
  'ly',
];

export const holdsLink = (text: string, region: string) =>
  LINK.test(text) ||
  SHORT_LINK.test(text) ||
  [...text.matchAll(DOMAIN)].some(([, ending = '']) =>
    [...COMMON_ENDINGS, region.toLowerCase()].includes(ending.toLowerCase()),
  );
