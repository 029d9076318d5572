import type { AdFilters } from '@city-guide/contract/board/filters';
import { sql } from 'kysely';
import { prepared, unseen } from '../../../platform/database/prepared';
import { PAGE_FETCH } from '../../../platform/paging';
import type { Db } from '../../../schema/tables';
import {
  allOf,
  conditionsOf,
  inKinds,
  possibleKinds,
  spanOf,
  visibleFrom,
  withoutKey,
  type Condition,
  type RangeColumn,
  type Viewpoint,
} from './selection';

export type PageRow = { key: number; position: number; card: string };
export type After = [key: number, position: number];

/** A list runs from the highest `key` down, and newest first within a key or without one. */
export type PageRequest = {
  filters: AdFilters;
  viewpoint: Viewpoint;
  key: RangeColumn | undefined;
  after: After | undefined;
  /** A `tsquery`, and how many listings are expected to match it. */
  text?: { query: Condition; expected: number };
};

// About where reading listings in order costs as much as collecting and sorting those that match.
const WALK_LENGTH = 2000;

const bigint = (value: number) => unseen(value, 'bigint');

/** `suffix` goes after each column. Adding nought keeps an index from being used for the order. */
const orderOf = ({ key }: PageRequest, suffix = '') =>
  sql.raw([...(key ? [key.column] : []), 'position'].map((column) => `${column}${suffix} desc`).join(', '));

function afterCursor({ key, after }: PageRequest): Condition[] {
  if (!after) return [];
  const position = bigint(after[1]);
  return [
    key
      ? sql`(${sql.raw(key.column)}, position) < (${bigint(after[0])}, ${position})`
      : sql`position < ${position}`,
  ];
}

async function firstPage(
  db: Db,
  { key }: PageRequest,
  ordered: Condition,
  isPrepared: boolean,
): Promise<PageRow[]> {
  const { rows } = await sql<PageRow>`
    select key, position, (select card from listing_cards where position = page.position)
    from (select ${sql.raw(key?.column ?? '0')} as key, position from ${ordered} limit ${sql.lit(PAGE_FETCH)}) page
    order by key desc, position desc
    ${isPrepared ? prepared : sql``}`.execute(db.withoutPlugins());
  return rows;
}

/** Every sort is also indexed within each kind, and the newest and the prices within each category. */
function indexedScope({ filters, key }: PageRequest): Condition[] {
  const kinds = possibleKinds(filters);
  if (kinds.length === 1) return inKinds(kinds);
  const [category, ...others] = new Set(kinds.map((kind) => kind.category));
  const isIndexed = category && others.length === 0 && (!key || key.range === 'price');
  return isIndexed ? [sql`category = ${sql.lit(category)}`] : [];
}

/** Reads the sort's own index, narrowed by what that index holds, and tests the filters on each listing. */
function walk(db: Db, request: PageRequest): Promise<PageRow[]> {
  const { filters, viewpoint, key, text } = request;
  const indexed = [...indexedScope(request), ...afterCursor(request)];
  const range = key && filters.ranges[key.range];
  if (range) {
    const [min, max] = spanOf(range, key);
    indexed.push(sql`${sql.raw(key.column)} between ${bigint(min)} and ${bigint(max)}`);
  }
  const tested = conditionsOf({ ...filters, ranges: withoutKey(filters.ranges, key?.range) });
  tested.push(visibleFrom(viewpoint), ...(text ? [sql`terms @@ ${text.query}`] : []));

  const order = orderOf(request);
  const first = sql`select * from listings where ${allOf(indexed)} order by ${order} limit ${sql.lit(WALK_LENGTH)}`;
  // `coalesce` hides the tests from the planner, which leaves it one plan for all values.
  return firstPage(
    db,
    request,
    sql`(${first}) walked where coalesce(${allOf(tested)}, false) order by ${order}`,
    true,
  );
}

/** Lets the planner collect every match by whichever indexes suit the filters, and sorts them afterwards. */
function gather(db: Db, request: PageRequest): Promise<PageRow[]> {
  const { filters, viewpoint, text } = request;
  const conditions = conditionsOf(filters);
  const isTextAlone = text !== undefined && conditions.length === 0;
  if (text) conditions.push(sql`terms @@ ${isTextAlone ? unseen(text.query, 'tsquery') : text.query}`);
  const where = allOf([...conditions, visibleFrom(viewpoint), ...afterCursor(request)]);
  return firstPage(
    db,
    request,
    sql`listings where ${where} order by ${orderOf(request, ' + 0')}`,
    isTextAlone,
  );
}

/**
 * The planner cannot tell that old lorries are never the dearest, or how rare a word is, and would sometimes walk
 * the whole board. So a short walk comes first, unless matches are known to be few, and a gather follows if it
 * did not fill the page.
 */
export async function findPage(db: Db, request: PageRequest): Promise<PageRow[]> {
  const isFew =
    request.filters.seller !== undefined || (request.text && request.text.expected <= WALK_LENGTH);
  const walked = isFew ? [] : await walk(db, request);
  return walked.length === PAGE_FETCH ? walked : gather(db, request);
}
