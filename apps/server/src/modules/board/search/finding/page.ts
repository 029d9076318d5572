import { AD_SORTS, usefulSorts, type AdSort } from '@city-guide/contract/board/sorts';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { z } from 'zod';
import { KeptItems } from '../../../../platform/http/kept-json';
import { foreignCursor, PAGE_FETCH, pageFrom, readCursor } from '../../../../platform/paging';
import { firstOf } from '../memory/ranking';
import type { Selection } from './selection';

/** Below the negative of any price or mileage, for the ads that have none. */
const LAST = -MAX_PRICE - 1;

const SORTED_BY: Partial<Record<AdSort, [range: string, sign: 1 | -1]>> = {
  'price-asc': ['price', -1],
  'price-desc': ['price', 1],
  'year-desc': ['year', 1],
  'mileage-asc': ['mileage', -1],
};

function sortKey({ board: { index }, query, matches }: Selection, sort: AdSort) {
  if (sort === 'relevance' && query) {
    const isTheThing = index.filter(matches, query.criterion, 'facts');
    const saysItInTitle = index.filter(matches, query.criterion, 'title');
    return (slot: number) => (isTheThing.has(slot) ? 2 : saysItInTitle.has(slot) ? 1 : 0);
  }
  const [range, sign] = SORTED_BY[sort] ?? [];
  if (!range || !sign) return undefined;
  const column = index.numbers(range);
  return (slot: number) => {
    const value = column.at(slot);
    return Number.isNaN(value) ? LAST : sign * value;
  };
}

/** Of many matches sorted by a number, only those near the start of the page need ranking. */
function contenders({ board: { index }, filters, matches }: Selection, sort: AdSort, afterKey?: number) {
  const [range, sign] = SORTED_BY[sort] ?? [];
  if (!range || !sign) return matches;
  const { min = -Infinity, max = Infinity } = filters.ranges[range] ?? {};
  const from = afterKey === undefined ? (sign > 0 ? max : min) : afterKey * sign;
  const reach = index.numbers(range).reachOf(matches, PAGE_FETCH, from, sign > 0 ? -1 : 1);
  if (reach === undefined) return matches;
  return index.filter(matches, sign > 0 ? { range, min: reach } : { range, max: reach });
}

const cursorShape = z.tuple([z.enum(AD_SORTS), z.int(), z.int()]);

export function pageOf(selection: Selection) {
  const { board, filters } = selection;
  const sort = usefulSorts(filters).includes(filters.sort) ? filters.sort : 'newest';
  const place = readCursor(filters.cursor, cursorShape);
  if (place && place[0] !== sort) throw foreignCursor();
  const after = place && { key: place[1], position: place[2] };
  const { items, nextCursor } = pageFrom(
    firstOf(board.index, contenders(selection, sort, after?.key), PAGE_FETCH, {
      keyOf: sortKey(selection, sort),
      after,
    }),
    ({ slot }) => board.index.keptCardAt(slot),
    ({ key, position }) => [sort, key, position],
  );
  return { items: new KeptItems(items), nextCursor };
}
