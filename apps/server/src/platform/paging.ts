import { cursorSchema, momentSchema, PAGE_SIZE, type Page } from '@city-guide/contract/common/paging';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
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

// PostgreSQL refuses the year 0, which ISO times allow.
const positionSchema = z.tuple([momentSchema.regex(/^(?!0000)/), z.string()]);

/** For `query.$call`: one page by a time column, newest first. Give `pageFrom` the position `[time, id]`. */
export function newestFirst(timeColumn: string, idColumn: string, cursor: string | undefined) {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const after = readCursor(cursor, positionSchema);
  return <Tables, Name extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, Name, Row>) =>
    (after ? query.where(sql<boolean>`(${time}, ${id}) < (${after[0]}, ${after[1]})`) : query)
      .orderBy(time, 'desc')
      .orderBy(id, 'desc')
      .limit(PAGE_FETCH);
}

// The provider's content changes only at an import, so its lists page by position.
export const offsetOf = (cursor: string | undefined) => readCursor(cursor, z.int32().min(0)) ?? 0;

export const pageAt = <Item>(offset: number, rows: Item[]): Page<Item> =>
  pageFrom(
    rows,
    (row) => row,
    () => offset + PAGE_SIZE,
  );

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const cursorQuerySchema = z.strictObject({ cursor: cursorSchema });
