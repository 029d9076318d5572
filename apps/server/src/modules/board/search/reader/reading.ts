import type { Token } from '../../../../platform/language/tokens';
import type { Criterion, Span } from './criteria';
import type { Phrases, Word } from './phrases';

/** A word or phrase of a query, which every ad that is found must meet. */
export type Need = {
  start: number;
  end: number;
  criterion: Criterion;
  /** What the reader took it to mean, if anything. */
  meanings: Criterion[];
  /** Set where it was read as a limit, such as "under 3000". */
  limit?: Span;
  /** Set for a word that the reader does not know, and that may therefore be mistyped. */
  unknownWord?: string;
  /** Set for the "small" of "small van". */
  isVague?: boolean;
  /** Set for a limit on the year that was typed as an age. */
  isAge?: boolean;
  /** The needs that it was joined from. */
  parts?: Need[];
};

/** `forms` are the tokens' words with their stems. */
export type Reading = { text: string; tokens: Token[]; forms: Word[]; needs: Need[] };

export const metByAll = (needs: Need[]): Criterion => ({ allOf: needs.map(({ criterion }) => criterion) });

/** Whether a phrase of the list starts in this stretch of the query. */
export const isSaid = ({ text, tokens }: Reading, list: Phrases<unknown>, from = 0, to = text.length) =>
  tokens.some(({ start, end }, at) => start >= from && end <= to && list.at(tokens, at));

/** The query with something else, or nothing, in the place of some of its needs. */
export function rewrite({ text }: Reading, changes: [Need, string][]): string {
  return changes
    .toSorted(([a], [b]) => b.start - a.start)
    .reduce(
      (rest, [{ start, end }, words]) =>
        rest.slice(0, start) + words + rest.slice(end).replace(words ? '' : /^[-+,./]+/, ''),
      text,
    )
    .replace(/\s+/g, ' ')
    .trim();
}
