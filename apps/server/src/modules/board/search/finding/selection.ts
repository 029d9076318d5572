import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import type { AdFilters } from '@city-guide/contract/board/filters';
import { parameterOf } from '@city-guide/contract/board/scope';
import type { BoardView } from '../live/board-view';
import { sellerTag, WANTED, WITH_PHOTOS } from '../memory/ad-index';
import type { AdSet } from '../memory/ad-set';
import { tagOf, type Criterion } from '../reader/criteria';
import { understand, type Understanding } from './understanding';

/** What some filters find. The page, the counts and all else about them are read from this. */
export type Selection = {
  board: BoardView;
  filters: AdFilters;
  query?: Understanding;
  matches: AdSet;
  /** What they would find without these choices, for the facets that ignore their own filter. */
  ignoring(...names: string[]): AdSet;
};

/** An ad needs all the features that are asked for, and any one value of another choice. */
function choiceOf(name: string, values: string[]): Criterion {
  const tags = values.map((value) => ({ tag: tagOf(name, value) }));
  return needsAll(name) ? { allOf: tags } : { anyOf: tags };
}

const LISTS = new Set(ATTRIBUTES.filter(({ type }) => type === 'features').map(parameterOf));
export const needsAll = (name: string) => LISTS.has(name);

function withIntents({ index, visible }: BoardView, intents: AdFilters['intents']): AdSet {
  if (!intents?.includes('wanted')) return index.offersIn(visible);
  return intents.includes('offer') ? visible : index.filter(visible, { tag: WANTED });
}

/** `query` may be given where the words of the filters are understood already. */
export function select(
  board: BoardView,
  filters: AdFilters,
  query = filters.q ? understand(board, filters.q) : undefined,
): Selection {
  const { index, current } = board;
  const { category, subcategory, seller, withPhotos, ranges } = filters;
  const tags = [
    category && tagOf('category', category),
    seller && sellerTag(seller),
    withPhotos && WITH_PHOTOS,
  ];
  const shown = withIntents(board, filters.intents);
  const found = shown === current ? query?.matches : query?.matches.new_intersection(shown);
  const base = index.filter(found ?? shown, {
    allOf: [
      ...tags.flatMap((tag) => (tag ? { tag } : [])),
      ...Object.entries(ranges).map(([range, ends]) => ({ range, ...ends })),
    ],
  });

  const choices = Object.entries(filters.choices);
  if (subcategory) choices.push(['subcategory', [subcategory]]);
  function ignoring(...names: string[]) {
    const kept = choices.filter(([name]) => !names.includes(name));
    return index.filter(base, { allOf: kept.map((choice) => choiceOf(...choice)) });
  }
  return { board, filters, query, matches: ignoring(), ignoring };
}
