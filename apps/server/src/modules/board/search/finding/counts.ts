import { isRange, offeredFilters, parameterOf } from '@city-guide/contract/board/scope';
import type { AdFacets } from '@city-guide/contract/board/finding';
import { wayToMore } from './loosening';
import type { Group } from '../memory/ad-index';
import type { Choice } from '../memory/facts';
import { tagOf } from '../reader/criteria';
import { needsAll, type Selection } from './selection';

/** A facet lists its commonest values, and always the chosen ones. */
const MAX_VALUES = 200;

type Counted = [Group, number][];

function facetOf(counted: Counted, choicesOf: (group: Group) => Choice[], chosen: string[] = []) {
  const sums = new Map<string, Choice & { count: number }>();
  for (const [group, count] of counted) {
    for (const { tag, value } of choicesOf(group)) {
      const sum = sums.get(tag);
      if (sum) sum.count += count;
      else sums.set(tag, { tag, value, count });
    }
  }
  return [...sums.values()]
    .sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1))
    .filter(({ tag }, index) => index < MAX_VALUES || chosen.includes(tag));
}

const plain = (value: string): Choice[] => [{ tag: value, value }];

/** The one subcategory of the ads that are the thing asked for, or else of all that were found. */
function meantKind({ board: { index }, query, matches, filters }: Selection, found: Counted) {
  if (!query || filters.subcategory || found.length === 0) return undefined;
  const isNamed = query.reading.needs.every(({ unknownWord }) => !unknownWord);
  const theThing = isNamed ? index.slots.count(index.filter(matches, query.criterion, 'facts')) : [];
  const [first, ...others] = (theThing.length > 0 ? theThing : found).map(([group]) => group);
  const isOne = others.every(
    ({ category, subcategory }) => category === first?.category && subcategory === first.subcategory,
  );
  return first && isOne && offeredFilters(first).some(({ category }) => category) ? first : undefined;
}

/** Each facet ignores its own filter. A feature narrows the list instead, so it is counted within it. */
export function countsOf(selection: Selection): AdFacets {
  const { board, filters, matches, ignoring } = selection;
  const chosen = (name: string) => filters.choices[name]?.map((value) => tagOf(name, value));
  const makes = chosen('make');
  const isInSubcategory = ([{ subcategory }]: Counted[number]) =>
    (filters.subcategory ?? subcategory) === subcategory;

  // One count by kind and make gives the total, and the facets of the tree and of makes.
  const byKind = board.index.slots.count(ignoring('subcategory', 'make'));
  const ofMakes = makes ? byKind.filter(([{ make }]) => make && makes.includes(make.tag)) : byKind;
  const found = ofMakes.filter(isInSubcategory);
  const facets: AdFacets['facets'] = {};
  if (!filters.category) facets.category = facetOf(ofMakes, ({ category }) => plain(category));
  facets.subcategory = facetOf(ofMakes, ({ subcategory }) => plain(subcategory));
  facets.make = facetOf(byKind.filter(isInSubcategory), ({ make }) => (make ? [make] : []), makes);

  let models: AdFacets['models'];
  const offered = offeredFilters(filters)
    .filter((attribute) => !isRange(attribute))
    .map(parameterOf);
  for (const name of [...offered, ...Object.keys(filters.choices)]) {
    if (name in facets) continue;
    const counted = board.index
      .groups(name)
      .count(needsAll(name) || !(name in filters.choices) ? matches : ignoring(name));
    facets[name] = facetOf(counted, ({ choices }) => choices, chosen(name));
    if (name === 'model' && makes && makes.length > 1)
      models = counted.flatMap(
        ([
          {
            make,
            choices: [model],
          },
        ]) =>
          make && model && chosen(name)?.includes(model.tag) ? { make: make.value, model: model.value } : [],
      );
  }

  const total = found.reduce((sum, [, count]) => sum + count, 0);
  return {
    total,
    facets,
    models,
    meant: meantKind(selection, found),
    wider: total === 0 ? wayToMore(selection) : undefined,
  };
}
