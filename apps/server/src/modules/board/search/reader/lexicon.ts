import { ATTRIBUTES, CATEGORIES } from '@city-guide/contract/board/catalogue';
import { LISTED_MAKES, MAKE_ALIASES } from '@city-guide/contract/board/makes';
import { english } from '@city-guide/contract/texts/languages';
import { isRange, KINDS, merged, parameterOf, unitOf } from '@city-guide/contract/board/scope';
import { CONVERSIONS, currencyUnit } from '@city-guide/contract/common/typed-number';
import type { SearchLanguage } from '../../../../platform/language/language';
import type { Settings } from '../../../../platform/settings';
import { flatten } from '../../../../platform/texts-file';
import { tagOf, type Criterion } from './criteria';
import { entriesOf, Phrases } from './phrases';
import { titleWords } from './title-words';

/** The numbers that a unit or a name can refer to, and what turns the typed number into theirs. */
export type Measure = { ranges: string[]; factor: number; isAge?: boolean };

const LEADS = [
  'atMost',
  'atLeast',
  'before',
  'after',
  'notBefore',
  'notAfter',
  'about',
  'between',
  'budget',
] as const;
export type Lead = (typeof LEADS)[number];

/** "CAT" is a way to write Caterpillar, but an ad that speaks of a cat is about no Caterpillar. */
const ORDINARY_WORDS = ['CAT', 'MB'];

const is = (name: string, value: string): Criterion => ({ tag: tagOf(name, value) });

/** Only real estate states its deal. All else is for sale. */
const FOR_SALE: Criterion = { anyOf: [is('deal', 'sale'), { not: is('category', 'real-estate') }] };

/** All the words that the reader knows in one language: the catalogue's labels, and the lists in the texts. */
export function createLexicon(language: SearchLanguage, { city, texts }: Pick<Settings, 'city' | 'texts'>) {
  const all = flatten(english, texts);
  const text = (namespace: string, key: string) => all.get(`${namespace}.${key}`)?.toString();
  const listed = (key: string) => entriesOf(text('words', key));
  const named = (key: string) => [text('catalogue', key) ?? '', ...listed(key)];

  const phrases = <Value>(entries: [string[], Value][]) => new Phrases(language, entries);
  const anyOfList = (key: string) => phrases([[listed(key), true]]);

  const meanings = phrases<Criterion>([
    [named('price.free'), is('price', 'free')],
    [listed('secondHand'), { not: is('condition', 'new') }],
  ]);
  for (const category of CATEGORIES) meanings.add(named(`category.${category}`), is('category', category));
  for (const { subcategory } of KINDS.filter((kind) => kind.subcategory !== 'other'))
    meanings.add(named(`subcategory.${subcategory}`), is('subcategory', subcategory));

  const price: Measure = { ranges: ['price'], factor: 1 };
  const names = phrases([[listed('attribute.price'), price]]);
  const units = phrases([[[...listed('unit.money'), ...currencyUnit(city).spellings], price]]);

  const textNames = phrases<string>([]);
  const fieldNames = phrases([
    [listed('attribute.price'), 'price'],
    [listed('counted.year'), 'year'],
  ]);

  for (const attribute of merged(ATTRIBUTES)) {
    const [{ key }, name] = [attribute, parameterOf(attribute)];
    fieldNames.add(named(`attribute.${key}`), name);
    for (const option of 'options' in attribute ? attribute.options : [])
      meanings.add(
        named(`value.${key}.${option}`),
        key === 'deal' && option === 'sale' ? FOR_SALE : is(name, option),
      );
    if (attribute.type === 'text' && !attribute.inVehicle) textNames.add(named(`attribute.${key}`), name);
    if (attribute.type === 'month') meanings.add(named(`attribute.${key}`), { range: name });
    if (!isRange(attribute)) continue;
    const measure = { ranges: [name], factor: 1 };
    meanings.add(named(`value.${key}.0`), { range: name, min: 0, max: 0 });
    names.add(named(`attribute.${key}`), measure);
    const unit = unitOf(attribute);
    // An amount without a name is a price.
    if (unit === 'money') continue;
    units.add(unit ? named(`unit.${unit}`) : listed(`counted.${key}`), measure);
    for (const [other, [base, factor]] of Object.entries(CONVERSIONS))
      if (base === unit) units.add(named(`unit.${other}`), { ...measure, factor });
  }
  units.add(listed('unit.age'), { ranges: ['year'], factor: 1, isAge: true });
  // Thousands of kilometres, in the languages that write them so.
  units.add(['tkm'], { ranges: ['mileage'], factor: 1000 });

  const groups = entriesOf(text('words', 'synonyms'), ';').map((group) => entriesOf(group));
  for (const make of LISTED_MAKES) {
    const spellings = [make, ...(MAKE_ALIASES[make] ?? [])];
    meanings.add(spellings, is('make', make));
    if (spellings.length > 1) groups.push(spellings.filter((spelling) => !ORDINARY_WORDS.includes(spelling)));
  }
  const synonyms = phrases(groups.map((group) => [group, group.map(language.tokensOf)]));
  const shorthands = phrases(
    entriesOf(text('words', 'shorthands'), ';').map((entry) => {
      const [short = '', long = ''] = entriesOf(entry, '=');
      return [[short], long];
    }),
  );
  const [fillers, things] = [anyOfList('fillers'), anyOfList('things')];
  // Every ad is in the city.
  fillers.add([city.name], true);

  return {
    language,
    meanings,
    singleMeanings: meanings.singles(),
    synonyms,
    shorthands,
    fillers,
    vague: anyOfList('vague'),
    alternatives: anyOfList('alternatives'),
    negations: anyOfList('negations'),
    things,
    /** What a typo may be corrected to, beside the words of the ads. */
    knownWords: [
      ...new Set([meanings, synonyms, shorthands].flatMap((list) => list.singles().map(([word]) => word))),
    ],
    notCompounds: new Set(
      language.tokensOf(text('words', 'notCompounds') ?? '').map(({ word }) => language.stem(word)),
    ),
    names,
    textNames,
    fieldNames,
    generations: anyOfList('generations'),
    units,
    numbers: phrases(listed('numbers').map((word, index) => [[word], index + 1])),
    leads: phrases(LEADS.map((lead) => [listed(`range.${lead}`), lead])),
    trails: phrases<Lead>([
      [listed('range.orLess'), 'atMost'],
      [listed('range.orMore'), 'atLeast'],
      [listed('range.orOlder'), 'notAfter'],
      [listed('range.orNewer'), 'notBefore'],
    ]),
    titles: titleWords(language, listed),
    asides: anyOfList('range.asides'),
    joiners: anyOfList('range.to'),
    thousands: anyOfList('range.thousand'),
  };
}

export type Lexicon = ReturnType<typeof createLexicon>;
