import { say } from '../texts/translator';

/** What may stand before or after a number. `label` names it in messages; `spellings` are in lower case. */
export type NumberUnit = {
  label: string;
  spellings: readonly string[];
  isCurrency?: boolean;
  /** Other units that are read, each with how many of this one it makes. */
  conversions?: readonly { spellings: readonly string[]; factor: number }[];
};

export type Replacement = { label: string; value: string };

export type Reading<Value> = { value: Value } | { fault: string; fix?: Replacement };

/** `meant` is the number that was probably meant, for the writer to confirm. */
type NumberReading = { value: number } | { fault: string; meant?: number };

/** Units that nothing is stored in: the unit that is, and how many of that each makes. */
export const CONVERSIONS = {
  miles: ['km', 1.609344],
  kW: ['hp', 1.35962],
  t: ['kg', 1000],
  l: ['cc', 1000],
} as const;

export const KILOMETRES: NumberUnit = {
  label: 'km',
  spellings: ['km', 'kms', 'км', 'kilometre', 'kilometres', 'kilometer', 'kilometers'],
};

const ROUBLES = ['р', 'руб', 'рубль', 'рубля', 'рублей', 'rouble', 'roubles', 'ruble', 'rubles'];

/** `Intl` knows only a currency's full name. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  RUB: ROUBLES,
  BYN: ROUBLES,
  UAH: ['грн', 'гривня', 'гривні', 'гривень'],
  PLN: ['zl', 'złoty', 'złote', 'złotych'],
  GBP: ['pound', 'pounds'],
  USD: ['dollar', 'dollars'],
};

/** The city's currency as people write it: code, symbol and name. */
export function currencyUnit({ currency, locale }: { currency: string; locale: string }): NumberUnit {
  const spell = (currencyDisplay: 'symbol' | 'narrowSymbol' | 'name', amount: number) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay, maximumFractionDigits: 0 })
      .format(amount)
      .replace(/\p{Nd}/gu, '');
  const written = [
    currency,
    spell('symbol', 1),
    spell('narrowSymbol', 1),
    spell('name', 1),
    spell('name', 2),
    spell('name', 5),
    ...(EVERYDAY_NAMES[currency] ?? []),
  ];
  return { label: currency, spellings: written.map(tidyAffix), isCurrency: true };
}

const AROUND_DIGITS = /^(\D*)(\d(?:[\d .,'’]*\d)?)(.*)$/;
const WHOLE = /^(?:\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const DECIMALS = /^(.+)([.,])(\d{1,2})$/;
const THOUSANDTHS = /^(\d+)([.,])(\d{3})$/;
const ABBREVIATIONS: [RegExp, number][] = [
  [/^(?:k|к|тыс|tys|tsd|thousand|grand)(?!\p{L})\.? ?/u, 1e3],
  [/^(?:lakhs?|lacs?)(?!\p{L}) ?/u, 1e5],
  [/^(?:m|mn|mln|mio|млн|million)(?![\p{L}\p{N}])\.? ?/u, 1e6],
  [/^crores?(?!\p{L}) ?/u, 1e7],
  [/^bn(?!\p{L}) ?/u, 1e9],
];
const MILES = /^(?:mi|mls|miles?)$/;
const CURRENCY = /\p{Sc}|^[a-z]{3}$|^(?:zł|kr|kč|rs|руб|dollars?|pounds?|euros?)$/u;

function tidyAffix(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^[.,][-–]\s*|\.$/g, '');
}

/** Unicode keeps each script's digits in a row, from zero. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

/** The text with the digits and separators of any script as ASCII. */
export const withPlainDigits = (text: string) =>
  text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/(?!\d)\p{Nd}/gu, digitValue)
    .replaceAll('\u066b', '.')
    .replace(/[\s\u066c]+/g, ' ');

export const rounded = (value: number, decimals = 0) => Number(value.toFixed(decimals));

/** What stands beside a number multiplies it by `factor`. With a `fault` too, that is only a guess. */
function readAffix(affix: string, unit: NumberUnit | undefined): { factor: number; fault?: string } {
  if (affix === '' || unit?.spellings.includes(affix)) return { factor: 1 };
  const conversion = unit?.conversions?.find(({ spellings }) => spellings.includes(affix));
  if (conversion) return conversion;
  if (/^[-−–]$/.test(affix)) return { factor: NaN, fault: say('faults:negative') };
  for (const [short, factor] of ABBREVIATIONS) {
    if (!short.test(affix)) continue;
    const rest = readAffix(affix.replace(short, ''), unit);
    return { factor: factor * rest.factor, fault: say('faults:abbreviated') };
  }
  if (!unit || /^[^\p{L}\p{Sc}]|\d/u.test(affix)) return { factor: NaN, fault: say('faults:notNumber') };
  if (unit === KILOMETRES && MILES.test(affix))
    return { factor: CONVERSIONS.miles[1], fault: say('faults:miles') };
  const cause = unit.isCurrency && CURRENCY.test(affix) ? 'otherCurrency' : 'otherUnit';
  return { factor: NaN, fault: say(`faults:${cause}`, { unit: unit.label }) };
}

/** NaN where the separators leave it unclear. "7.490" has thousandths only as tonnes or litres. */
function readDigits(digits: string, hasThousandths: boolean): number {
  // Zero is zero however it is grouped.
  if (!/[1-9]/.test(digits)) return 0;
  const [, whole = digits, mark, decimals = '0'] =
    (hasThousandths ? THOUSANDTHS.exec(digits) : null) ?? DECIMALS.exec(digits) ?? [];
  if (!WHOLE.test(whole) || (mark && whole.includes(mark))) return NaN;
  return Number(`${whole.replace(/\D/g, '')}.${decimals}`);
}

const fractionFault = (decimals: number) =>
  decimals === 0 ? say('faults:fraction') : say('faults:decimals', { count: decimals });

const exactly = (value: number, decimals: number): NumberReading =>
  value === rounded(value, decimals) ? { value } : { fault: fractionFault(decimals), meant: value };

/**
 * Reads a number as people type it: `600,000`, `150.000`, `155 000`, `4,25,000`, `€9,500`, `72,14 m²`, `9,5 t`.
 * Whatever could mean another number is refused, with the cause.
 */
export function readNumber(typed: string | number, unit?: NumberUnit, decimals = 0): NumberReading {
  if (typeof typed === 'number')
    return typed < 0 ? { fault: say('faults:negative') } : exactly(typed, decimals);
  const parts = typed.length <= 60 && AROUND_DIGITS.exec(withPlainDigits(typed));
  if (!parts) return { fault: say('faults:notNumber') };
  const [, before = '', digits = '', after = ''] = parts;
  // ".50" is a half, while "Rs.50" is fifty.
  if (/(?:^|\P{L})[.,]$/u.test(before))
    return { fault: say(decimals ? 'faults:grouping' : 'faults:fraction') };
  const [prefix, suffix] = [readAffix(tidyAffix(before), unit), readAffix(tidyAffix(after), unit)];
  const [factor, fault] = [prefix.factor * suffix.factor, prefix.fault ?? suffix.fault];
  const value = readDigits(digits, factor === 1000) * factor;
  if (Number.isNaN(value)) return { fault: fault ?? say('faults:grouping') };
  if (fault) return { fault, meant: value };
  return factor === 1 ? exactly(value, decimals) : { value: rounded(value, decimals) };
}
