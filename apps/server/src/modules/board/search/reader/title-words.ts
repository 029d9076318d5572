import { attributesWithin, KINDS, type Kind } from '@city-guide/contract/board/scope';
import { english, TRANSLATIONS } from '@city-guide/contract/texts/languages';
import type { SearchLanguage } from '../../../../platform/language/language';
import { flatten } from '../../../../platform/texts-file';
import { entriesOf, Phrases } from './phrases';

/** What a word in a title can say that an ad is. */
type Thing = Kind & { type?: string };

const THINGS = KINDS.flatMap((kind): Thing[] => [
  kind,
  ...attributesWithin(kind)
    .flatMap((attribute) => (attribute.key === 'type' && 'options' in attribute ? attribute.options : []))
    .map((type) => ({ ...kind, type })),
]);

/** The words for reading a seller's line. `listed` gives a list of the city's language by its key. */
export function titleWords(language: SearchLanguage, listed: (key: string) => string[]) {
  // Sellers do not all write the city's language.
  const shipped = [english, ...Object.values(TRANSLATIONS)].map((each) => flatten(each?.words));
  const inAnyLanguage = (...keys: string[]) =>
    keys.flatMap((key) => [
      ...listed(key),
      ...shipped.flatMap((words) => entriesOf(words.get(key)?.toString())),
    ]);
  const anyOf = (list: string[]) => new Phrases(language, [[list, true]]);

  return {
    wanted: anyOf(listed('titles.wanted')),
    notWanted: anyOf(listed('titles.notWanted')),
    seeks: anyOf(listed('titles.seeks')),
    takers: anyOf(listed('titles.takers')),
    prepositions: anyOf(listed('titles.prepositions')),
    fillers: anyOf(
      inAnyLanguage(
        'fillers',
        'negations',
        'titles.foreignFillers',
        'titles.wanted',
        'titles.price.intros',
        'titles.price.limits',
      ),
    ),
    price: {
      intros: inAnyLanguage('titles.price.intros'),
      openers: inAnyLanguage('titles.price.openers'),
      // A filler of a language that has no lists may well mean "from".
      limits: inAnyLanguage('titles.price.limits', 'titles.foreignFillers'),
      others: inAnyLanguage('titles.price.others'),
      firm: inAnyLanguage('titles.price.firm'),
      negotiable: inAnyLanguage('titles.price.negotiable'),
      monthly: inAnyLanguage('titles.price.monthly'),
    },
    things: new Phrases(
      language,
      THINGS.map((thing) => [listed(`titles.things.${thing.subcategory}.${thing.type ?? 'any'}`), thing]),
    ),
  };
}
