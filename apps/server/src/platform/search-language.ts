import { foldedWords, foldText } from '@city-guide/contract/common/fold';
import { sql, type RawBuilder } from 'kysely';
import { createRequire } from 'node:module';

// prettier-ignore
const STEMMERS: Record<string, string> = {
  ar: 'arabic', bg: 'bulgarian', da: 'danish', de: 'german', el: 'greek', en: 'english', es: 'spanish',
  fi: 'finnish', fr: 'french', ga: 'irish', hu: 'hungarian', hy: 'armenian', id: 'indonesian', it: 'italian',
  lt: 'lithuanian', nb: 'norwegian', ne: 'nepali', nl: 'dutch', no: 'norwegian', pt: 'portuguese', ro: 'romanian',
  ru: 'russian', sr: 'serbian', sv: 'swedish', ta: 'tamil', tr: 'turkish', uk: 'ukrainian',
};

const MAX_WORD_LENGTH = 40;

/** The ways to satisfy one word of a query: any of `terms`, or any term that starts with `prefix`. */
export type WordMatch = { word: string; terms: string[]; prefix?: string };

const isLetters = (word: string | undefined): word is string => word !== undefined && /^\p{L}/u.test(word);

// Marks keep these terms apart from words as people wrote them, which alone take prefixes and correct typos.
const STEM = '=';
export const JOINED = '+';

export const searchWords = (text: string) =>
  foldedWords(text).map((word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word,
  );

/** The words to look for. A query of punctuation alone gets one that nothing has, and so finds nothing. */
export function queryWords(query: string): string[] {
  const words = searchWords(query);
  return words.length > 0 ? words : ['?'];
}

function stemmerNamed(name: string): (word: string) => string {
  // Without rules for a language, dropping final vowels still joins most plurals in Polish, Czech and their kin.
  if (name === 'final-vowels') return (word) => word.replace(/(?<=\p{L}{3})[aeiouyаеиоуыя]{1,2}$/u, '');
  const { stemmer } = createRequire(import.meta.url)(`@orama/stemmers/${name}`);
  // The English rules cut "bus" to "bu" but "buses" to "buse", and likewise for a few more.
  return name === 'english'
    ? (word) => stemmer(word.replace(/^(\w*bus|gas|lens|atlas|canvas)es$/, '$1'))
    : stemmer;
}

/**
 * Turns text into index terms, and queries into matches, for one language. The database only compares the
 * terms, so both engines find the same things whatever their locale.
 */
export function createSearchLanguage(locale: string) {
  const name = STEMMERS[new Intl.Locale(locale).language] ?? 'final-vowels';
  const stemmer = stemmerNamed(name);
  const stem = (word: string) => (isLetters(word) && foldText(stemmer(word))) || word;

  /** Each word, and its stem where that differs. */
  const termsOf = (text: string) =>
    searchWords(text).flatMap((word) => {
      const root = stem(word);
      return root === word ? word : [word, STEM + root];
    });

  /** The terms that any form of a word has one of. A singular may be its plural's stem and not its own. */
  function formsOf(word: string): string[] {
    const root = stem(word);
    return isLetters(word) ? [word, root, STEM + root, STEM + word] : [word];
  }

  /** Neighbouring words written as one, so that `landcruiser` finds `Land Cruiser`. */
  const joinedTermsOf = (text: string) =>
    searchWords(text).flatMap((word, index, words) => {
      const next = words[index + 1];
      return isLetters(word) && isLetters(next) ? [JOINED + stem(word + next)] : [];
    });

  /** One match for each word, all of which must hold. The last word may be unfinished. */
  function matchesOf(words: string[]): WordMatch[] {
    return words.map((word, index) => {
      const [before, after] = [words[index - 1], words[index + 1]];
      const terms = formsOf(word);
      if (isLetters(word)) {
        terms.push(JOINED + stem(word));
        if (isLetters(before)) terms.push(...formsOf(before + word));
        if (isLetters(after)) terms.push(...formsOf(word + after));
      }
      return { word, terms: [...new Set(terms)], prefix: after === undefined ? word : undefined };
    });
  }

  return { name, stem, termsOf, joinedTermsOf, formsOf, matchesOf };
}

export type SearchLanguage = ReturnType<typeof createSearchLanguage>;

/** The value for a `tsvector` column, as text. Terms hold no quotes or backslashes, so quoting is enough. */
export const termsVector = (terms: string[]) => [...new Set(terms)].map((term) => `'${term}'`).join(' ');

/** The right-hand side of `column @@ …`. `mark` is put before each term. */
export function termsQuery(matches: WordMatch[], mark = ''): RawBuilder<string> {
  const anyOf = ({ terms, prefix }: WordMatch) =>
    [
      ...terms.filter((term) => term !== prefix).map((term) => `'${mark}${term}'`),
      ...(prefix ? [`'${mark}${prefix}':*`] : []),
    ].join('|');
  return sql`${matches.map((match) => `(${anyOf(match)})`).join('&')}::tsquery`;
}
