import type { AdFilters } from '@city-guide/contract/board/filters';
import { sql } from 'kysely';
import { PAGE_FETCH } from '../../platform/cursor';
import { prepared, unseen } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import {
  allOf,
  conditionsOf,
  inScope,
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

const orderOf = ({ key }: PageRequest) =>
  sql.raw(key ? `${key.column} desc, position desc` : 'position desc');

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
  request: PageRequest,
  source: Condition,
  isPrepared: boolean,
): Promise<PageRow[]> {
  const { rows } = await sql<PageRow>`
    select key, position, (select card from listing_cards where position = page.position)
    from (
      select ${sql.raw(request.key?.column ?? '0')} as key, position from ${source}
      order by ${orderOf(request)} limit ${sql.lit(PAGE_FETCH)}
    ) page
    order by key desc, position desc
    ${isPrepared ? prepared : sql``}`.execute(db);
  return rows;
}

/** Reads the sort's own index, narrowed by what that index holds, and tests the rest on each listing. */
function walk(db: Db, request: PageRequest): Promise<PageRow[]> {
  const { filters, viewpoint, key, text } = request;
  const scope = !key || key.range === 'price' ? inScope(filters) : [];
  const range = key && filters.ranges[key.range];
  const span = range && spanOf(range, key);
  const indexed = [...scope, ...afterCursor(request)];
  if (span) indexed.push(sql`${sql.raw(key.column)} between ${bigint(span[0])} and ${bigint(span[1])}`);

  const unscoped = scope.length > 0 && { category: undefined, subcategory: undefined };
  const tested = conditionsOf({ ...filters, ...unscoped, ranges: withoutKey(filters.ranges, key?.range) });
  tested.push(visibleFrom(viewpoint), ...(text ? [sql`terms @@ ${text.query}`] : []));

  const first = sql`select * from listings where ${allOf(indexed)} order by ${orderOf(request)} limit ${sql.lit(WALK_LENGTH)}`;
  // `coalesce` hides the tests from the planner, which leaves it one plan for all values.
  return firstPage(db, request, sql`(${first}) walked where coalesce(${allOf(tested)}, false)`, true);
}

/** Lets the planner collect every match by whichever indexes suit the filters, and sorts them afterwards. */
function gather(db: Db, request: PageRequest): Promise<PageRow[]> {
  const { filters, viewpoint, text } = request;
  const conditions = conditionsOf(filters);
  const isTextAlone = text !== undefined && conditions.length === 0;
  if (text) conditions.push(sql`terms @@ ${isTextAlone ? unseen(text.query, 'tsquery') : text.query}`);
  const where = allOf([...conditions, visibleFrom(viewpoint), ...afterCursor(request)]);
  return firstPage(db, request, sql`(select * from listings where ${where} offset 0) gathered`, isTextAlone);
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
