import { ATTRIBUTES, FIRST_VEHICLE_YEAR } from '@city-guide/contract/board/catalogue';
import type { Range } from '@city-guide/contract/board/filters';
import { merged, parameterOf, unitOf } from '@city-guide/contract/board/scope';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { monthNumber } from '@city-guide/contract/common/month';
import { rounded } from '@city-guide/contract/common/typed-number';
import type { Span } from './criteria';
import type { Lead } from './lexicon';
import type { Amount, Quantity } from './quantities';

/** An ad needs a number in one of the spans. `isLimit` tells "under 3000" from "2008", which a text can meet too. */
export type SpanReading = { spans: Span[]; isLimit: boolean; isAge?: boolean };

/** Below this, a number without a currency is more often an age or a size than a price. */
const LEAST_BARE_PRICE = 20;
const ROUND_PRICE = 50;
const TOLERANCE = 0.1;

const BY_NAME = new Map(merged(ATTRIBUTES).map((attribute) => [parameterOf(attribute), attribute]));

function unitNamed(name: string) {
  const attribute = BY_NAME.get(name);
  return name === 'price' ? 'money' : attribute && unitOf(attribute);
}

/** In "doors under 100" the number is too large to count doors. */
function isBeyondCounting(name: string, value: number) {
  const attribute = BY_NAME.get(name);
  return attribute !== undefined && 'max' in attribute && !attribute.unit && value > attribute.max;
}

/** "MOT 2028" and "MOT until 2028" ask for an inspection that lasts into that year. */
function lastingInto(name: string, { value, isBare }: Amount, currentYear: number): SpanReading | undefined {
  const isComingYear = isBare && value >= currentYear && value < currentYear + 10;
  return isComingYear
    ? { spans: [{ range: name, min: monthNumber(`${value}-01`) }], isLimit: false }
    : undefined;
}

function rangeOf(lead: Lead | undefined, name: string, value: number): Range {
  const step = name === 'year' ? 1 : 0;
  if (lead === 'before') return { max: value - step };
  if (lead === 'after') return { min: value + step };
  if (lead === 'atLeast' || lead === 'notBefore') return { min: value };
  if (lead === 'notAfter') return { max: value };
  // Whoever names a price or a mileage is glad of less.
  if (lead === 'atMost' || (!lead && (unitNamed(name) === 'money' || name === 'mileage')))
    return { max: value };
  const slack = lead || unitNamed(name) ? step || Math.round(value * TOLERANCE) : 0;
  return { min: rounded(value - slack, 2), max: rounded(value + slack, 2) };
}

const isYear = ({ value, isBare }: Amount, currentYear: number) =>
  isBare && Number.isInteger(value) && value >= FIRST_VEHICLE_YEAR && value <= currentYear + 1;

/** A year may have two digits, as in "Bj. 99", "'08" and "2008-12". */
function withCentury(amount: Amount, currentYear: number): Amount {
  if (!amount.hasTwoDigits) return amount;
  const latest = currentYear + 1;
  return { ...amount, value: latest - ((latest - amount.value) % 100) };
}

/** What a number without a name or a unit is: a year, a price, or just a word, as in "Peugeot 206". */
function guessRange(
  { lead, first, second }: Quantity,
  currentYear: number,
  isLast: boolean,
): string | undefined {
  const isRound = ({ value }: Amount) => value % ROUND_PRICE === 0;
  if (second) {
    if (isYear(first, currentYear) && isYear(second, currentYear)) return 'year';
    return lead || (isRound(first) && isRound(second)) ? 'price' : undefined;
  }
  // "Under 2000" is a budget, and "up to 2015" a year.
  if (isYear(first, currentYear) && !(isRound(first) && (lead === 'atMost' || lead === 'about')))
    return 'year';
  const isBudget = lead === 'atMost' || lead === 'about';
  if (isBudget) return isLast || first.value >= LEAST_BARE_PRICE ? 'price' : undefined;
  return lead === 'atLeast' && first.value >= LEAST_BARE_PRICE && first.value % 10 === 0
    ? 'price'
    : undefined;
}

/** The numbers in full. "3-5k" is in thousands at both ends. */
function inFull({ first, second, ...rest }: Quantity, currentYear: number): Quantity {
  const isYearToShortYear =
    rest.hasDash && isYear(first, currentYear) && second?.isBare && !second.measure && second.hasTwoDigits;
  // "99er" and "09 plate" are years. "18er" is a size, and "59 plate" is not of 1959.
  const isMarkedYear = first.measure?.ranges[0] === 'year' && (first.value < 10 || first.value > 80);
  if (rest.measure ? rest.measure.ranges[0] === 'year' : isYearToShortYear || isMarkedYear)
    return {
      ...rest,
      first: withCentury(first, currentYear),
      second: second && withCentury(second, currentYear),
    };
  const isShort = second?.isInThousands && first.value * 1000 <= second.value && (rest.hasDash || rest.lead);
  return { ...rest, second, first: isShort ? { ...first, value: first.value * 1000 } : first };
}

/** The lower the age, the later the year. "From 3 years" and "3-5 years" are said of children, and ask for no year. */
const LEADS_OF_AGE: Partial<Record<Lead, Lead>> = {
  atMost: 'notBefore',
  notBefore: 'notBefore',
  notAfter: 'notAfter',
  before: 'before',
  after: 'after',
};

function yearsOfAge({ lead, first, second }: Quantity, currentYear: number): SpanReading | undefined {
  const [ofYear, year] = [lead && LEADS_OF_AGE[lead], currentYear - first.value];
  if (!ofYear || second || !isYear({ ...first, value: year, isBare: true }, currentYear)) return undefined;
  return { spans: [{ range: 'year', ...rangeOf(ofYear, 'year', year) }], isLimit: true, isAge: true };
}

/** "For 3000" names a budget, which "for 2008" and "for 500" need not. */
function budgetOf(first: Amount, currentYear: number): SpanReading | undefined {
  const { value, measure } = first;
  const isSum = value >= 1000 && value <= MAX_PRICE && value % 100 === 0 && !isYear(first, currentYear);
  return isSum && !measure ? { spans: [{ range: 'price', max: value }], isLimit: true } : undefined;
}

/** In "Fiat 500 to 3000" and "Golf 2010 to 5000" the numbers have nothing to do with each other. */
function belongTogether({ lead, hasDash, first }: Quantity, second: Amount, name: string): boolean {
  if (first.value > second.value || (lead && lead !== 'atLeast' && lead !== 'between')) return false;
  if (first.measure)
    return second.measure ? second.measure.ranges[0] === first.measure.ranges[0] : name === 'price';
  if (name !== 'price' && name !== 'mileage') return true;
  return (
    hasDash || lead === 'between' || (first.value % 100 === 0 && (lead !== undefined || first.value >= 1000))
  );
}

export function readSpans(typed: Quantity, currentYear: number, isLast: boolean): SpanReading | undefined {
  if ((typed.second ?? typed.first).measure?.isAge) return yearsOfAge(typed, currentYear);
  if (typed.lead === 'budget')
    return typed.second
      ? readSpans({ ...typed, lead: undefined }, currentYear, isLast)
      : budgetOf(typed.first, currentYear);
  const quantity = inFull(typed, currentYear);
  const { lead, first, second } = quantity;
  const unit = first.measure ?? second?.measure;
  const named = quantity.measure?.ranges.filter(
    (name) => unit?.ranges.includes(unitNamed(name) === 'money' ? 'price' : name) ?? true,
  );
  const names = named ?? unit?.ranges ?? [guessRange(quantity, currentYear, isLast) ?? []].flat();
  const [name] = names;
  if (!name || (second ? !belongTogether(quantity, second, name) : lead === 'between')) return undefined;
  if ((second ?? first).value > MAX_PRICE || isBeyondCounting(name, first.value)) return undefined;
  // "3er" is no year, though "2006er" is.
  if (name === 'year' && !isYear(first, currentYear)) return undefined;
  if (BY_NAME.get(name)?.type === 'month') return lastingInto(name, first, currentYear);

  // "3 or 5 doors" leaves out 4, while "3000 or 4000" is a rough budget.
  if (second && quantity.isEither && !lead && !unitNamed(name) && second.value > first.value + 1)
    return {
      spans: names.flatMap((range) =>
        [first, second].map(({ value }) => ({ range, min: value, max: value })),
      ),
      isLimit: false,
    };

  const converted = ({ value }: Amount) =>
    unit && unit.factor !== 1 ? Math.round(value * unit.factor) : value;
  const range = second
    ? { min: converted(first), max: converted(second) }
    : rangeOf(lead, name, converted(first));
  const isLimit = lead !== undefined || second !== undefined || range.min === undefined;
  return { spans: names.map((each) => ({ range: each, ...range })), isLimit };
}
