// The price in a seller's line. It is read more strictly than a buyer's limit, since a wrong one may be posted.
import type { Proposal } from '@city-guide/contract/board/posting-help';
import type { City } from '@city-guide/contract/common/city';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { currencyUnit, KILOMETRES, readNumber } from '@city-guide/contract/common/typed-number';
import type { Lexicon } from '../reader/lexicon';

/** Not the tail of "R450", "1.6" or "100-120". */
const APART = String.raw`(?<![\p{L}\p{N}]|\p{N}[.,'’/–-])`;
const NUMBER = String.raw`(?:\p{Nd}{1,3}(?:\s\p{Nd}{3}(?!\p{Nd}))+|\p{Nd}+)(?:[.,'’]\p{Nd}+)*k?`;
const NO_EMISSION_CLASS = String.raw`(?![\s-](?:\d(?!\d)|[IV]+\b))`;
const MARKS = String.raw`[^\p{L}\p{N}]*`;
const BREAK = String.raw`(?:[,;|!()]|\.(?=\s|$)|\s[–—-](?=\s))`;

/** "iPhone 13 450 €" may end in one number or in two, and "20 pounds" may be a weight. */
const UNCLEAR = /^\p{Nd}+\s(?!0)\p{Nd}|^\p{Nd}.*pound/iu;

const pattern = (source: string, flags = '') => new RegExp(source, `iu${flags}`);

function anyOf(phrases: readonly string[]) {
  const escaped = phrases
    .toSorted((a, b) => b.length - a.length)
    .map((phrase) => phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return String.raw`(?<!\p{L})(?:${escaped.join('|') || '(?!)'})(?!\p{L})`;
}

const holds = (text: string, phrases: readonly string[]) => pattern(anyOf(phrases)).test(text);
const endsWith = (text: string, phrases: readonly string[]) =>
  pattern(String.raw`${anyOf(phrases)}${MARKS}$`).test(text);

/** Every sum of money, in any currency, with the clause before it and the rest of the line. */
function sumsIn(line: string, city: City) {
  // "EUR 42" is a shoe size.
  const prefix = String.raw`\p{Sc}\s?|${city.currency}\s?(?!\d\d?(?![\s.,'’]?\d))`;
  const name = String.raw`${anyOf(currencyUnit(city).spellings)}${NO_EMISSION_CLASS}`;
  const suffix = String.raw`(?:[.,][–-])?\s?(?:\p{Sc}|${name})(?!\p{N})`;
  const sum = pattern(`${APART}(?:(?:${prefix})${NUMBER}(?:[.,][–-])?|${NUMBER}${suffix})`, 'g');
  let from = 0;
  return [...line.matchAll(sum)].map(({ 0: words, index }) => {
    const clause =
      line
        .slice(from, index)
        .split(pattern(String.raw`[,;|!()]|\s[/–—-]\s`))
        .at(-1) ?? '';
    from = index + words.length;
    return { words, clause, before: line.slice(0, index), after: line.slice(from) };
  });
}

/** Closes the gap that the price has left, with no mark or bracket dangling. */
function joined(before: string, after: string) {
  const [left, right] = /\(\s*$/.test(before)
    ? after.trimStart().startsWith(')')
      ? [before.replace(/\(\s*$/, ''), after.replace(')', '')]
      : [before, after.replace(/^[\s,;]+/, '')]
    : [before.replace(/[\s,;:|/–—-]+$/, ''), after];
  const title = left.trim() ? left.trimEnd() + right : right.replace(/^[^\p{L}\p{N}]+/u, '');
  return title.replace(/[\s.!]+$/, '');
}

type PriceWords = Lexicon['titles']['price'];

// These two take one phrase at a time. A repeating pattern would try every way to split "now only now only …".

/** The words before a sum that belong to it. The "only" of "collection only €50" does not. */
function introIn(before: string, { intros, openers, negotiable, monthly }: PriceWords) {
  const opener = String.raw`(?<!\p{L}\s*)${anyOf(openers)}`;
  const last = pattern(String.raw`(?:${anyOf([...intros, ...negotiable, ...monthly])}|${opener})[\s:]*$`);
  let rest = before;
  while (last.test(rest)) rest = rest.replace(last, '');
  return before.slice(rest.length);
}

/** The terms after a sum, as in "ono". Nothing where the clause goes on, as in "€50 voucher" and "€20 (each)". */
function termsIn(after: string, { firm, negotiable, monthly, others }: PriceWords) {
  const term = anyOf([...firm, ...negotiable, ...monthly]);
  const first = pattern(String.raw`^(?:[\s,./]*${term}|\s?\(${term}\))`);
  const clauseEnd = pattern(
    String.raw`^(?=\s*$|\s?${BREAK})(?!${MARKS}${anyOf(others)}(?:${MARKS}$|${BREAK}))`,
  );
  let [rest, terms] = [after, clauseEnd.test(after) ? '' : undefined];
  while (first.test(rest)) {
    rest = rest.replace(first, '');
    if (clauseEnd.test(rest)) terms = after.slice(0, after.length - rest.length);
  }
  return terms;
}

type LinePrice = Required<Pick<Proposal, 'price' | 'priceType' | 'title'>> & { isMonthly: boolean };

/** The line's one sum in the city's currency, if it ends a clause and no word makes it something other than the price. */
export function priceIn(
  line: string,
  { titles: { price: lists } }: Lexicon,
  city: City,
): LinePrice | undefined {
  const [sum, rival] = sumsIn(line, city).filter(({ clause }) => !holds(clause, lists.others));
  if (!sum || rival) return undefined;

  const [intro, terms] = [introIn(sum.before, lists), termsIn(sum.after, lists)];
  const isBound = endsWith(sum.clause.slice(0, sum.clause.length - intro.length), lists.limits);
  const isSetApart =
    intro !== '' || /^\s*$|:\s*$/.test(sum.clause) || endsWith(sum.clause, KILOMETRES.spellings);
  if (terms === undefined || isBound || (!isSetApart && UNCLEAR.test(sum.words))) return undefined;

  const reading = readNumber(sum.words, currencyUnit(city));
  const price = 'value' in reading ? reading.value : reading.meant;
  if (!price || !Number.isInteger(price) || price > MAX_PRICE) return undefined;
  return {
    price,
    priceType: holds(`${intro} ${terms}`, lists.negotiable) ? 'negotiable' : 'fixed',
    title: joined(sum.before.slice(0, sum.before.length - intro.length), sum.after.slice(terms.length)),
    isMonthly: holds(`${intro} ${terms}`, lists.monthly),
  };
}
