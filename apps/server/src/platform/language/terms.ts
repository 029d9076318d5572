import type { SearchLanguage } from './language';
import { isBoundTo, pairOf, type Token } from './tokens';

/** What a text is found by: its words, and its neighbouring words as one. */
export type Terms = { words: string[]; pairs: string[] };

const JOINERS = ['', '-', "'", '’'];

const isClose = (first: Token, second: Token) =>
  JOINERS.includes(second.gap) ||
  (first.type !== second.type && Math.min(first.word.length, second.word.length) === 1);

/** In a heading all neighbours pair up. In a body only those that are written together do, and the likes of `A 4`. */
export function termsOf(tokens: Token[], part: 'heading' | 'body'): Terms {
  const terms: Terms = { words: [], pairs: [] };
  tokens.forEach((token, index) => {
    const [before, after] = [index > 0 ? tokens[index - 1] : undefined, tokens.at(index + 1)];
    const isPartOfCode = isBoundTo(token, before) || (token.type === 'letters' && isBoundTo(token, after));
    if (token.type === 'glyph' || (token.type !== 'sign' && !isPartOfCode)) terms.words.push(token.word);
    const pair = after && (part === 'heading' || isClose(token, after)) && pairOf(token, after);
    if (pair) terms.pairs.push(pair);
  });
  return terms;
}

const NUMERALS = ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const OTHER_NUMERAL = new Map(
  NUMERALS.flatMap((roman, index) => [[roman, `${index + 2}`] as const, [`${index + 2}`, roman] as const]),
);

/**
 * How a text can meet one token of a query. It needs a term from each of the groups. `word` is set where the token is
 * a word in its own right, which may then be unfinished, mistyped or inside a compound.
 */
export type Wording = { groups: string[][]; word?: string };

export function wordingOf(
  { stem }: SearchLanguage,
  token: Token,
  before: Token | undefined,
  after: Token | undefined,
): Wording {
  const [left, right] = [pairOf(before, token), pairOf(token, after)];
  const bonds = [isBoundTo(token, before) && left, isBoundTo(token, after) && right];
  if (bonds.some(Boolean)) return { groups: bonds.flatMap((pair) => (pair ? [[pair]] : [])) };
  const numeral = (before ?? after) ? OTHER_NUMERAL.get(token.word) : undefined;
  // Joined to its neighbour, the E of "Mercedes E" would pass for an ending, and any Mercedes would meet it.
  const passesForEnding =
    before &&
    left &&
    token.word.length <= 2 &&
    token.gap.includes(' ') &&
    [before.word, stem(before.word)].includes(stem(left));
  return {
    groups: [
      [token.word, numeral, passesForEnding ? undefined : left, right].filter((term) => term !== undefined),
    ],
    word: token.type === 'letters' && !numeral ? token.word : undefined,
  };
}
