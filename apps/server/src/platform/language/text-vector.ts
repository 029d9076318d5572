// Plain word search in a `tsvector` column, for the small lists: jobs and the directory.
import { sql, type RawBuilder } from 'kysely';
import type { SearchLanguage } from './language';
import { termsOf, wordingOf } from './terms';

/** What the stored vectors were made by. Raise the number when the terms of a text change. */
export const vectorRules = ({ name }: SearchLanguage) => `${name} 2`;

/** Each term of a text, and each word's stem. */
export function storedTerms({ tokensOf, stem }: SearchLanguage, heading: string, body = ''): string[] {
  const parts = [termsOf(tokensOf(heading), 'heading'), termsOf(tokensOf(body), 'body')];
  return [...new Set(parts.flatMap(({ words, pairs }) => [...words, ...words.map(stem), ...pairs]))];
}

/** The column's value. Terms hold no quotes or backslashes, so quoting is enough. */
export const textVector = (language: SearchLanguage, heading: string, body: string) =>
  storedTerms(language, heading, body)
    .map((term) => `'${term}'`)
    .join(' ');

/** The ways to satisfy one word of a query: any of `terms`, or any term that starts with `prefix`. */
export type WordMatch = { terms: string[]; prefix?: string };

/** Stands for a query of punctuation alone, which finds nothing. */
const NO_SUCH_WORD: WordMatch = { terms: ['?'] };

/** All of the matches must hold. The last word may be unfinished. */
export function matchesOf(language: SearchLanguage, query: string): WordMatch[] {
  const { tokensOf, stem } = language;
  const tokens = tokensOf(query).filter(({ type }) => type !== 'sign');
  const matches = tokens.flatMap((token, index) => {
    const { groups, word } = wordingOf(language, token, tokens[index - 1], tokens[index + 1]);
    const prefix = index === tokens.length - 1 ? word : undefined;
    return groups.map((group) => ({ terms: [...new Set([...group, ...group.map(stem)])], prefix }));
  });
  return matches.length > 0 ? matches : [NO_SUCH_WORD];
}

/** The right-hand side of `column @@ …`. */
export function vectorQuery(matches: WordMatch[]): RawBuilder<string> {
  const anyOf = ({ terms, prefix }: WordMatch) =>
    [...terms.map((term) => `'${term}'`), ...(prefix ? [`'${prefix}':*`] : [])].join('|');
  return sql`${matches.map((match) => `(${anyOf(match)})`).join('&')}::tsquery`;
}
