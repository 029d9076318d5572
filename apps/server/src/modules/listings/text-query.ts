import { MAKE_ALIASES } from '@city-guide/contract/board/makes';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { prepared, unseen } from '../../platform/database/prepared';
import { JOINED, searchWords, type WordMatch } from '../../platform/search-language';

/** A query's words, with what the table of words says of them. */
export type TextQuery = {
  matches: WordMatch[];
  /** Words that no listing has in any form. */
  unknown: string[];
  /** How many listings would match if words fell independently. It only ever chooses a plan. */
  expected: number;
};

// The index skips quickly through a few named words, but merges many of them faster as one prefix.
const NAMED_COMPLETIONS = 2;

// A prefix of more words than this is taken to be common.
const MAX_COMPLETIONS = 40;

/** "CAT" is a way to write Caterpillar, but a cat is no Caterpillar. */
const ORDINARY_WORDS = ['cat', 'mb'];

/** Stands for a query of punctuation alone, which finds nothing. */
const NO_SUCH_WORD = '?';

const SYNONYMS = new Map<string, string[]>();
for (const [make, aliases] of Object.entries(MAKE_ALIASES)) {
  const [first = '', ...rest] = searchWords(make);
  // An alias that is a part of the make, such as "Deere", needs no help.
  const names = [
    first,
    ...aliases.flatMap(searchWords).filter((word) => !rest.includes(word) && !ORDINARY_WORDS.includes(word)),
  ];
  for (const name of names) SYNONYMS.set(name, names);
}

export const startsWith = (expression: string, prefix: string) =>
  sql`${sql.raw(expression)} between ${unseen(prefix, 'text')} and ${unseen(`${prefix}\u{10ffff}`, 'text')}`;

export async function readTextQuery({ db, language }: Context, typed: string): Promise<TextQuery> {
  const words = searchWords(typed);
  if (words.length === 0) words.push(NO_SUCH_WORD);
  const wanted = language.matchesOf(words).map((match) => ({
    ...match,
    terms: [...match.terms, ...(SYNONYMS.get(match.word) ?? []).flatMap(language.formsOf)],
  }));
  const terms = ['', ...wanted.flatMap((match) => match.terms)];
  const { rows } = await sql<{ word: string; ads: number; completes: boolean }>`
    select word, ads, false as completes from listing_words where word = any(${unseen(terms, 'text[]')})
    union all
    (select word, ads, true from listing_words where ${startsWith('word', words.at(-1) ?? '')} order by word limit ${sql.lit(MAX_COMPLETIONS + 1)})
    ${prepared}`.execute(db);

  const adsWith = new Map(rows.map((row) => [row.word, row.ads]));
  const completions = rows.filter((row) => row.completes).map((row) => row.word);
  const listings = adsWith.get('') ?? 0;
  const query: TextQuery = { matches: [], unknown: [], expected: listings };

  for (const match of wanted) {
    const { word, prefix } = match;
    const all = [...new Set(prefix ? [...match.terms, ...completions] : match.terms)];
    const known = all.filter((term) => adsWith.has(term));
    const named = [...new Set([word, ...known, ...all.filter((term) => term.startsWith(JOINED))])];
    const isOpen = prefix && completions.length > NAMED_COMPLETIONS;
    query.matches.push(
      isOpen
        ? { word, prefix, terms: named.filter((term) => !term.startsWith(prefix)) }
        : { word, terms: named },
    );

    const share = known.reduce((sum, term) => sum + (adsWith.get(term) ?? 0), 0) / (listings || 1);
    query.expected *= prefix && completions.length > MAX_COMPLETIONS ? 1 : Math.min(1, share);
    if (known.length === 0) query.unknown.push(word);
  }
  return query;
}
