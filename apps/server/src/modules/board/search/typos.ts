import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { endOfPrefix, readTextQuery, type TextQuery } from './text-query';

const MIN_LETTERS = 4;
const MAX_TYPOS = 3;
const GUESSES = 3;

/** Matches the words that one added, missing, wrong or swapped letter turns into this one. */
function oneTypoAway(letters: string[]): string {
  const ways = letters.flatMap((letter, index) => {
    const [head, next = '', tail] = [
      letters.slice(0, index).join(''),
      letters[index + 1],
      letters.slice(index + 2).join(''),
    ];
    return [`${head}.?${next}${tail}`, `${head}.${letter}${next}${tail}`, `${head}${next}${letter}${tail}`];
  });
  return `^(?:${ways.join('|')}|${letters.join('')}.)$`;
}

/** One typo leaves either the start or the end of a word whole, and each has an index. */
async function guessesFor({ db }: Context, word: string): Promise<string[]> {
  const letters = [...word];
  const middle = Math.floor(letters.length / 2);
  const [start, end] = [
    letters.slice(0, middle).join(''),
    letters
      .slice(middle + 1)
      .reverse()
      .join(''),
  ];
  const { rows } = await sql<{ word: string }>`
    select word from listing_words
    where (word between ${start} and ${endOfPrefix(start)} or reverse(word) between ${end} and ${endOfPrefix(end)})
      and length(word) between ${letters.length - 1} and ${letters.length + 1}
    order by ads desc, word
  `.execute(db);
  const pattern = new RegExp(oneTypoAway(letters), 'u');
  return rows.map((row) => row.word).filter((known) => /^\p{L}/u.test(known) && pattern.test(known));
}

/** Other readings of a query that has words which no listing holds, likeliest first. */
async function corrections(context: Context, { matches, unknown }: TextQuery): Promise<string[]> {
  const isCorrectable = (word: string) => /^\p{L}/u.test(word) && [...word].length >= MIN_LETTERS;
  if (unknown.length === 0 || unknown.length > MAX_TYPOS || !unknown.every(isCorrectable)) return [];
  const guesses = new Map<string, string[]>();
  for (const word of unknown) {
    const stem = context.language.stem(word);
    const direct = await guessesFor(context, word);
    const found =
      direct.length === 0 && stem !== word && isCorrectable(stem) ? await guessesFor(context, stem) : direct;
    if (found.length === 0) return [];
    guesses.set(word, found);
  }
  const tries = Math.min(GUESSES, Math.max(...[...guesses.values()].map((found) => found.length)));
  return Array.from({ length: tries }, (_, index) =>
    matches.map(({ word }) => guesses.get(word)?.[index] ?? guesses.get(word)?.[0] ?? word).join(' '),
  );
}

/** Runs a search as typed. If that finds nothing, the first correction that finds something answers instead. */
export async function searchForgivingly<Result>(
  context: Context,
  typed: string | undefined,
  search: (text: TextQuery | undefined) => Promise<Result>,
  isEmpty: (result: Result) => boolean,
): Promise<{ result: Result; correctedQuery?: string }> {
  if (!typed) return { result: await search(undefined) };
  const text = await readTextQuery(context, typed);
  const result = await search(text);
  for (const corrected of isEmpty(result) ? await corrections(context, text) : []) {
    const better = await search(await readTextQuery(context, corrected));
    if (!isEmpty(better)) return { result: better, correctedQuery: corrected };
  }
  return { result };
}
