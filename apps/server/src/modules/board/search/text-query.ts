import { MAKE_ALIASES } from '@city-guide/contract/board/makes';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { batched } from '../../../platform/database/batched';
import { prepared, unseen } from '../../../platform/database/prepared';
import { JOINED, queryWords, searchWords, type WordMatch } from '../../../platform/search-language';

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

/** The last text that starts with the prefix. */
export const endOfPrefix = (prefix: string) => `${prefix}\u{10ffff}`;

type WordRow = { word: string; ads: number; prefix: string | null };

/** How many listings have each of the terms, and each word that completes the prefix. */
const countWords = batched(async (db, lookUps: readonly { terms: string[]; prefix: string }[]) => {
  const terms = lookUps.flatMap((lookUp) => lookUp.terms);
  const prefixes = [...new Set(lookUps.map((lookUp) => lookUp.prefix))];
  const { rows } = await sql<WordRow>`
    select word, ads, null as prefix from listing_words where word = any(${unseen(terms, 'text[]')})
    union all
    select word, ads, prefix from unnest(${unseen(prefixes, 'text[]')}) as prefix, lateral (
      select * from listing_words where word between prefix and prefix || ${sql.lit(endOfPrefix(''))}
      order by word limit ${sql.lit(MAX_COMPLETIONS + 1)}
    ) completion
    ${prepared}`.execute(db);
  const adsWith = new Map(rows.map((row) => [row.word, row.ads]));
  return lookUps.map(({ prefix }) => ({
    adsWith,
    completions: rows.filter((row) => row.prefix === prefix).map((row) => row.word),
  }));
});

export async function readTextQuery({ db, language }: Context, typed: string): Promise<TextQuery> {
  const words = queryWords(typed);
  const wanted = language.matchesOf(words).map((match) => ({
    ...match,
    terms: [...match.terms, ...(SYNONYMS.get(match.word) ?? []).flatMap(language.formsOf)],
  }));
  const terms = ['', ...wanted.flatMap((match) => match.terms)];
  const { adsWith, completions } = await countWords(db, { terms, prefix: words.at(-1) ?? '' });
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
