import type { AdFilters } from '@city-guide/contract/board/filters';
import { isRange, offeredFilters, parameterOf } from '@city-guide/contract/board/scope';
import type { AdFacets } from '@city-guide/contract/board/views';
import type { Context } from '../../../platform/context';
import { chosenTags, withoutKey } from './selection';
import { countTallies, type Tally } from './tallies';
import type { TextQuery } from './text-query';
import { searchForgivingly } from './typos';

/** A facet lists its commonest values, and always the chosen ones. */
const MAX_VALUES = 200;

type Counts = Map<string, { value: string; count: number }>;

const without = (filters: AdFilters, name: string) => ({
  ...filters,
  choices: withoutKey(filters.choices, name),
});

/**
 * One tally by kind and make gives the total and the facets of the tree and of makes. One by tag serves all the attributes that are not
 * filtered, and each filtered attribute needs its own, which leaves its filter out.
 */
function talliesFor(filters: AdFilters): (Tally & { facets: string[] })[] {
  const filtered = Object.keys(filters.choices).filter((name) => name !== 'make');
  const unfiltered = offeredFilters(filters)
    .filter((attribute) => !isRange(attribute))
    .map(parameterOf)
    .filter((name) => name !== 'make' && !filtered.includes(name));
  const siblings = { ...without(filters, 'make'), subcategory: undefined };
  return [
    {
      axis: 'make',
      filters: siblings,
      facets: [...(filters.category ? [] : ['category']), 'subcategory', 'make'],
    },
    ...(unfiltered.length > 0 ? [{ axis: 'tag' as const, filters, facets: unfiltered }] : []),
    ...filtered.map((name) => ({ axis: 'tag' as const, filters: without(filters, name), facets: [name] })),
  ];
}

function listValues(counts: Counts, chosen: string[]) {
  return [...counts]
    .sort(([, a], [, b]) => b.count - a.count || (a.value < b.value ? -1 : 1))
    .filter(([key], index) => index < MAX_VALUES || chosen.includes(key))
    .map(([, entry]) => entry);
}

async function countFacets(
  context: Context,
  filters: AdFilters,
  text: TextQuery | undefined,
  viewerId?: string,
): Promise<AdFacets> {
  const viewpoint = { now: context.clock.now(), viewerId };
  const tallies = talliesFor(filters);
  const rows = await countTallies(context.db, tallies, { filters, text, viewpoint });

  const facets = new Map(
    tallies.flatMap((tally) => tally.facets).map((name): [string, Counts] => [name, new Map()]),
  );
  const makes = filters.choices.make && chosenTags('make', filters.choices.make);
  let total = 0;
  for (const [part, kind, tag, ads, label] of rows) {
    const add = (facet: string, key: string, value = key) =>
      facets.get(facet)?.set(key, { value, count: ads + (facets.get(facet)?.get(key)?.count ?? 0) });
    const [category = '', subcategory = ''] = kind.split('/');
    const [name = '', option] = tag.split(':');
    const inScope = (filters.subcategory ?? subcategory) === subcategory;
    if (inScope && tallies[part]?.facets.includes(name)) add(name, tag, label ?? option);
    if (part > 0 || (makes && !makes.includes(tag))) continue;
    add('category', category);
    add('subcategory', subcategory);
    if (inScope) total += ads;
  }
  const lists = [...facets].map(([name, counts]) => [
    name,
    listValues(counts, chosenTags(name, filters.choices[name] ?? [])),
  ]);
  return { total, facets: Object.fromEntries(lists) };
}

export async function facetsOf(
  context: Context,
  filters: AdFilters,
  viewerId: string | undefined,
): Promise<AdFacets> {
  const count = (text: TextQuery | undefined) => countFacets(context, filters, text, viewerId);
  const { result, correctedQuery } = await searchForgivingly(
    context,
    filters.q,
    count,
    ({ total }) => total === 0,
  );
  return { ...result, correctedQuery };
}
