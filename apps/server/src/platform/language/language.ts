import { foldText } from '@city-guide/contract/common/fold';
import { createRequire } from 'node:module';
import { tokenise } from './tokens';

// prettier-ignore
const STEMMERS: Record<string, string> = {
  ar: 'arabic', bg: 'bulgarian', da: 'danish', de: 'german', el: 'greek', en: 'english', es: 'spanish',
  fi: 'finnish', fr: 'french', ga: 'irish', hu: 'hungarian', hy: 'armenian', id: 'indonesian', it: 'italian',
  lt: 'lithuanian', nb: 'norwegian', ne: 'nepali', nl: 'dutch', no: 'norwegian', pt: 'portuguese', ro: 'romanian',
  ru: 'russian', sr: 'serbian', sv: 'swedish', ta: 'tamil', tr: 'turkish', uk: 'ukrainian',
};

/** The languages that write their nouns together. */
const COMPOUNDING = ['da', 'de', 'et', 'fi', 'hu', 'is', 'nb', 'nl', 'nn', 'no', 'sv'];

function stemmerNamed(name: string): (word: string) => string {
  // Without rules for a language, dropping final vowels still joins most plurals in Polish, Czech and their kin.
  if (name === 'final-vowels') return (word) => word.replace(/(?<=\p{L}{3})[aeiouyаеиоуыя]{1,2}$/u, '');
  const { stemmer } = createRequire(import.meta.url)(`@orama/stemmers/${name}`);
  // The English rules cut "bus" to "bu" but "buses" to "buse", and likewise for a few more.
  return name === 'english'
    ? (word) => stemmer(word.replace(/^(\w*bus|gas|lens|atlas|canvas)es$/, '$1'))
    : stemmer;
}

/** Folding has made `ü` a `u`, so `ue` becomes one too, though not in "neue" or "Quelle". A folded word must fold to itself. */
const withoutUmlautSpelling = (word: string) => word.replace(/(?<=[ao]|(?<![aeiouq])u)e+/g, '');

/** How one language's text becomes words. The database takes no part, so both engines find the same things. */
export function createSearchLanguage(locale: string) {
  const { language: code } = new Intl.Locale(locale);
  const name = STEMMERS[code] ?? 'final-vowels';
  const stemmer = stemmerNamed(name);
  const respell = code === 'de' ? withoutUmlautSpelling : (word: string) => word;
  return {
    code,
    name,
    hasCompounds: COMPOUNDING.includes(code),
    stem: (word: string) => (/^\p{L}+$/u.test(word) && foldText(stemmer(word))) || word,
    tokensOf: (text: string) => tokenise(text, respell),
  };
}

export type SearchLanguage = ReturnType<typeof createSearchLanguage>;
