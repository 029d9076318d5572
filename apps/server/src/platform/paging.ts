import { PAGE_SIZE, type Page } from '@city-guide/contract/common/paging';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from './problem';
import { say } from './texts';

export const foreignCursor = () =>
  invalid([{ path: 'cursor', message: say('refusals:request.foreignCursor') }]);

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

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
});

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

const asItIs = <Row>(row: Row) => row;

// Only a time as `pageFrom` writes it: PostgreSQL refuses the year 0 and long fractions, which ISO allows.
export const timedPosition = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^(?!0000)/), z.string()]);

/** One page by a time column, newest first, and by id within one moment. */
export async function pageByTime<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  cursor: string | undefined,
  timeColumn = 'createdAt',
  idColumn = 'id',
) {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const after = readCursor(cursor, timedPosition);
  const rows = await (
    after ? query.where(sql<boolean>`(${time}, ${id}) < (${after[0]}, ${after[1]})`) : query
  )
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_FETCH)
    .select([time.as('pageTime'), id.as('pageId')])
    .$castTo<Row & { pageTime: Date; pageId: string }>()
    .execute();
  return pageFrom(rows, asItIs, (row) => [row.pageTime, row.pageId]);
}

/** One page by a counter column, highest first. */
export async function pageByCounter<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  cursor: string | undefined,
  column = 'id',
) {
  const counter = sql.ref(column);
  const rows = await query
    .where(counter, '<', readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy(counter, 'desc')
    .limit(PAGE_FETCH)
    .select(counter.as('pageCounter'))
    .$castTo<Row & { pageCounter: number }>()
    .execute();
  return pageFrom(rows, asItIs, (row) => row.pageCounter);
}

/** One page by position, for the provider's content, which changes only at an import. */
export async function pageByOffset<Row>(
  cursor: string | undefined,
  read: (limit: number, offset: number) => Promise<Row[]>,
  firstOffset = 0,
) {
  const offset = readCursor(cursor, z.int32().min(0)) ?? firstOffset;
  return pageFrom(await read(PAGE_FETCH, offset), asItIs, () => offset + PAGE_SIZE);
}
