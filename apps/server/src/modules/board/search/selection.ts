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
  const { index, visible } = board;
  const { q, category, subcategory, seller, withPhotos, ranges } = filters;
  const query = q ? understand(board, q) : undefined;
  const tags = [
    category && tagOf('category', category),
    seller && sellerTag(seller),
    withPhotos && WITH_PHOTOS,
  ];
  const base = index.narrow(query ? query.matches.intersection(visible) : visible.clone(), {
    allOf: [
      ...tags.flatMap((tag) => (tag ? { tag } : [])),
      ...Object.entries(ranges).map(([range, ends]) => ({ range, ...ends })),
    ],
  });

  const choices = Object.entries({ ...filters.choices, ...(subcategory && { subcategory: [subcategory] }) });
  function ignoring(...names: string[]) {
    const kept = choices.filter(([name]) => !names.includes(name));
    return kept.length > 0
      ? index.narrow(base.clone(), { allOf: kept.map((choice) => anyValue(...choice)) })
      : base;
  }
  return { board, filters, query, matches: ignoring(), ignoring };
}
