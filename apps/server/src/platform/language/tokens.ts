import { foldText } from '@city-guide/contract/common/fold';

export type Token = {
  /** Folded. A number has no grouping, and a point before its decimals. */
  word: string;
  /** A `glyph` is one character of a script that has no spaces. A `sign` is of a currency or a comparison. */
  type: 'letters' | 'number' | 'glyph' | 'sign';
  /** What stands between the token before and this one. */
  gap: string;
  start: number;
  end: number;
};

const MAX_WORD_LENGTH = 40;

const UNSPACED = `[${['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar'].map((script) => `\\p{sc=${script}}`).join('')}ー]`;
const TOKEN = new RegExp(
  [
    // Most words need no folding.
    String.raw`([a-z]+)(?![\p{L}\p{M}+#])`,
    // The symbols of "c++", "c#" and "A+++" belong to the word.
    String.raw`([a-zA-Z](?:\+{1,3}|#)(?![\p{L}+])|[\p{L}--${UNSPACED}][[\p{L}\p{M}]--${UNSPACED}]*)`,
    String.raw`([1-9]\d{0,2}(?:[.,'’]\d{3})+)(?:[.,]\d\d)?(?!\d)`,
    String.raw`(\d+[.,]\d\d?(?![.,]?\d)|\p{N}+)`,
    String.raw`(${UNSPACED}\p{M}*)`,
    String.raw`[\p{Sc}<>]`,
  ].join('|'),
  'gv',
);

/** The text that tokens' positions refer to. */
export const normalText = (text: string) => text.normalize('NFKC').replaceAll('\u00ad', '');

const shortened = (word: string) =>
  word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word;

/** Letters and digits part, so `FH500` and `FH 500` give the same words. `respell` is the language's own folding. */
export function tokenise(typed: string, respell: (word: string) => string): Token[] {
  const text = normalText(typed);
  const tokens: Token[] = [];
  let end = 0;
  for (let match; (match = TOKEN.exec(text)); end = TOKEN.lastIndex) {
    const [written, plain, letters, grouped, number, glyph] = match;
    const folded = plain ?? (letters && foldText(letters));
    const digits = grouped?.replace(/\D/g, '') ?? number?.replace(',', '.');
    tokens.push({
      word: shortened(folded === undefined ? (digits ?? written) : respell(folded)),
      type: folded !== undefined ? 'letters' : digits ? 'number' : glyph ? 'glyph' : 'sign',
      gap: end === 0 ? ' ' : text.slice(end, match.index),
      start: match.index,
      end: TOKEN.lastIndex,
    });
  }
  return tokens;
}

/** Two neighbours as one term, so that `landcruiser` and `Land Cruiser` find each other. */
export function pairOf(first: Token | undefined, second: Token | undefined): string | undefined {
  if (!first || !second || first.type === 'sign' || second.type === 'sign') return undefined;
  return first.type === 'number' && second.type === 'number' ? undefined : first.word + second.word;
}

/** Whether a token means nothing without the neighbour that it touches: the parts of `A4`, or the `V` of `16V`. */
export function isBoundTo(token: Token, neighbour: Token | undefined): boolean {
  if (!neighbour || (token.end !== neighbour.start && neighbour.end !== token.start)) return false;
  if (token.type === 'glyph') return neighbour.type === 'glyph';
  if (token.word.length > 1) return false;
  if (token.type === 'letters') return neighbour.type === 'number';
  // The 4 of "Golf4" and "Mk4" is the generation, which is also written apart.
  const isInCode = neighbour.type === 'letters' && neighbour.word.length <= 2 && neighbour.word !== 'mk';
  return token.type === 'number' && isInCode;
}
