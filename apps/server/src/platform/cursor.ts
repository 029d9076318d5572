import { PAGE_SIZE, type Page } from '@city-guide/contract/common/paging';
import type { z } from 'zod';
import { invalid } from './problem';

export const foreignCursor = () =>
  invalid([{ path: 'cursor', message: 'This cursor is not from this list. Start from the first page' }]);

/** Reads back the position that `pageFrom` wrote. `shape` says what a valid one holds. */
export function readCursor<Shape extends z.ZodType>(cursor: string | undefined, shape: Shape) {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw foreignCursor();
  }
}

/** Fetch this many rows for `pageFrom`: the extra one tells whether a next page exists. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export function pageFrom<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  toPosition: (row: Row) => unknown,
): Page<Item> {
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(toPosition(last))).toString('base64url') : null,
  };
}
