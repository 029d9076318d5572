import type { Token } from '../../../../platform/language/tokens';
import type { Lead, Lexicon, Measure } from './lexicon';
import type { Phrases } from './phrases';

/** `isBare` where it was typed as digits alone, as a year is. */
export type Amount = {
  value: number;
  isBare: boolean;
  hasTwoDigits: boolean;
  isInThousands: boolean;
  measure?: Measure;
};

/** A number as typed, with the words around it: "up to €4,500", "2010-2013", "2 rooms or more". */
export type Quantity = {
  lead?: Lead;
  /** From a name before the number. */
  measure?: Measure;
  first: Amount;
  second?: Amount;
  hasDash?: boolean;
  /** Set where "or" stands between the numbers. */
  isEither?: boolean;
  /** The index of the token after it. */
  next: number;
};

const MONEY: Measure = { ranges: ['price'], factor: 1 };
const YEAR: Measure = { ranges: ['year'], factor: 1 };

const merged = (measures: Measure[] | undefined): Measure | undefined =>
  measures?.[0] && {
    ...measures[0],
    ranges: [...new Set(measures.flatMap(({ ranges }) => ranges))],
  };

/**
 * The ways to read a quantity that starts at a token, the longest first: as two numbers, and as one. `text` is what
 * the tokens were made from.
 */
export function quantitiesAt(lexicon: Lexicon, text: string, tokens: Token[], start: number): Quantity[] {
  let at = start;

  function take<Value>(phrases: Phrases<Value>): Value[] | undefined {
    const found = phrases.at(tokens, at);
    at += found?.length ?? 0;
    return found?.values;
  }

  function takeCurrencySign(): Measure | undefined {
    if (!/^\p{Sc}$/u.test(tokens[at]?.word ?? '')) return undefined;
    at++;
    return MONEY;
  }

  /** The "euro" of "2015 euro 6" and the sign of "2015 €2000" belong to what follows. */
  const takeUnit = () =>
    (lexicon.meanings.at(tokens, at)?.length ?? 1) > 1 ||
    /^\W* \p{Sc}\d/u.test(text.slice(tokens[at - 1]?.end, tokens[at + 1]?.end))
      ? undefined
      : (takeCurrencySign() ?? merged(take(lexicon.units)));

  /** "130 000" is one number. In "320 150 000" and "206 110" the first is more likely a model. */
  function takeDigits(isAnnounced: boolean): string | undefined {
    if (tokens[at]?.type !== 'number') return undefined;
    const spaced = /^\d{1,3}(?: \d{3}(?!\d))+/.exec(text.slice(tokens[at]?.start))?.[0].split(' ') ?? [];
    const isMileage = () => lexicon.units.at(tokens, at + 2)?.values[0]?.ranges[0] === 'mileage';
    const isOneNumber =
      isAnnounced ||
      (spaced.length === 2 && (/00$/.test(spaced[1] ?? '') || isMileage())) ||
      spaced[0] === '1';
    const groups = isOneNumber && spaced.length > 0 ? spaced : [tokens[at]?.word];
    at += groups.length;
    return groups.join('');
  }

  function takeAmount(isAnnounced: boolean): Amount | undefined {
    const sign = takeCurrencySign();
    const token = tokens[at];
    const digits = takeDigits(isAnnounced || sign !== undefined);
    const number = digits ? Number(digits) : take(lexicon.numbers)?.[0];
    if (!token || number === undefined || Number.isNaN(number)) return undefined;
    // The "Grand" of "2012 Grand Scenic" counts nothing, while the k of "1200k" does.
    const isInThousands = (number < 1000 || tokens[at]?.gap === '') && take(lexicon.thousands) !== undefined;
    const unit = sign ?? takeUnit();
    const measure = (unit ?? MONEY).ranges[0] === 'price' && take(lexicon.asides) ? MONEY : unit;
    if (!digits && !measure && !isInThousands) return undefined;
    const isBare = !isInThousands && digits === text.slice(token.start, token.end);
    return {
      value: isInThousands ? number * 1000 : number,
      isBare,
      hasTwoDigits: digits?.length === 2,
      isInThousands,
      measure,
    };
  }

  const nameBefore = take(lexicon.names);
  const lead = take(lexicon.leads)?.[0];
  // "Up to about" and "up to max" say no more than "up to".
  if (
    lead &&
    lead !== 'budget' &&
    lexicon.leads.at(tokens, at)?.values.some((more) => more === lead || more === 'about')
  )
    take(lexicon.leads);
  const named = merged(nameBefore ?? take(lexicon.names));
  const from = tokens[at]?.start ?? text.length;
  const isShortYear =
    tokens[at]?.type === 'number' &&
    tokens[at]?.word.length === 2 &&
    /(?:^| )['‘’]$/.test(text.slice(0, from));
  const measure = named ?? (isShortYear ? YEAR : undefined);
  // Ads state no month for "EZ 05/2004" to ask for.
  if (named?.ranges[0] === 'year' && /^\d\d?[/.]\d{4}/.test(text.slice(from))) at++;
  const numberAt = at;
  const first = takeAmount(at > start);
  if (!first) return [];
  const afterFirst = at;

  const hasPlus = /[\dk]\+/i.test(text.slice(tokens[numberAt]?.start, (tokens[at - 1]?.end ?? 0) + 1));
  const trail = hasPlus ? undefined : take(lexicon.trails)?.[0];
  // In "2015 max 5000", the "max" belongs to what follows.
  const [next, isTrailed] = [at, trail !== undefined && !takeAmount(true)];
  const single: Quantity = isTrailed
    ? { lead: lead ?? trail, measure, first, next }
    : { lead: hasPlus ? 'atLeast' : lead, measure, first, next: afterFirst };

  at = afterFirst;
  const hasDash = /^ ?[-–—] ?$/.test(tokens[at]?.gap ?? '') || /^(?:19|20)\d\d\/\d/.test(text.slice(from));
  const isEither = lexicon.alternatives.at(tokens, at) !== undefined;
  const second = hasDash || take(lexicon.joiners) ? takeAmount(true) : undefined;
  return second ? [{ lead, measure, first, second, hasDash, isEither, next: at }, single] : [single];
}
