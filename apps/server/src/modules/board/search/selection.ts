import type { AdFilters } from '@city-guide/contract/board/filters';
import type { BoardView } from './board-view';
import { sellerTag, WITH_PHOTOS } from './memory/ad-index';
import type { AdSet } from './memory/postings';
import { tagOf, type Criterion } from './reader/criteria';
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

const anyValue = (name: string, values: string[]): Criterion => ({
  anyOf: values.map((value) => ({ tag: tagOf(name, value) })),
});

export function select(board: BoardView, filters: AdFilters): Selection {
  const { index, current, visible } = board;
  const { q, category, subcategory, seller, withPhotos, ranges } = filters;
  const query = q ? understand(board, q) : undefined;
  const tags = [
    category && tagOf('category', category),
    seller && sellerTag(seller),
    withPhotos && WITH_PHOTOS,
  ];
  const found = query?.matches ?? current;
  const base = index.filter(visible === current ? found : found.new_intersection(visible), {
    allOf: [
      ...tags.flatMap((tag) => (tag ? { tag } : [])),
      ...Object.entries(ranges).map(([range, ends]) => ({ range, ...ends })),
    ],
  });

  const choices = Object.entries({ ...filters.choices, ...(subcategory && { subcategory: [subcategory] }) });
  function ignoring(...names: string[]) {
    const kept = choices.filter(([name]) => !names.includes(name));
    return index.filter(base, { allOf: kept.map((choice) => anyValue(...choice)) });
  }
  return { board, filters, query, matches: ignoring(), ignoring };
}
