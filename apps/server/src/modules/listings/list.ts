import type { AdFilters } from '@city-guide/contract/board/filters';
import { AD_SORTS, usefulSorts, type AdSort } from '@city-guide/contract/board/sorts';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { foreignCursor, PAGE_FETCH, pageFrom, readCursor } from '../../platform/cursor';
import { prepared, unseen } from '../../platform/database/prepared';
import { termsQuery } from '../../platform/search-language';
import { HEADLINE } from './listing-row';
import { allOf, conditionsOf, hasWords, visibleFrom, type Condition } from './selection';
import { readTextQuery, type TextQuery } from './text-query';
import { searchForgivingly } from './typos';

/** Lists run from the highest key down, and newest first within a key. Each key has its indexes. */
const SORT_KEYS: Partial<Record<AdSort, string>> = {
  'price-asc': 'cheapness',
  'price-desc': 'price',
  'year-desc': 'coalesce(year, -1)',
  'mileage-asc': 'coalesce(-mileage, -10000000)',
};

type Row = { key: number; position: number; card: string };
type After = [key: number, position: number];
type Run = { key: string | undefined; after: After | undefined; where: Condition[]; isUnfiltered: boolean };

const orderOf = ({ key }: Run) => sql.raw(key ? `${key} desc, position desc` : 'position desc');

function whereOf({ key, after, where }: Run): Condition {
  if (!after) return allOf(where);
  const isLater = key
    ? sql`(${sql.raw(key)}, position) < (${after[0]}::bigint, ${after[1]})`
    : sql`position < ${after[1]}`;
  return allOf([...where, isLater]);
}

/** The first page of what `source`, a `from` clause over listings, gives. */
async function firstPage({ db }: Context, run: Run, source: Condition, isPrepared = false): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select key, position, (select card from listing_cards where position = page.position)
    from (select ${sql.raw(run.key ?? '0')} as key, position from ${source} order by ${orderOf(run)} limit ${sql.lit(PAGE_FETCH)}) page
    order by key desc, position desc
    ${isPrepared ? prepared : sql``}`.execute(db);
  return rows;
}

/**
 * There are two ways to search: walk the list in order until a page has matched, or gather all matches from the
 * index and sort them. The planner misjudges which is cheaper, so the choice is made here. A walk is cut short,
 * and one that fails shows that there are few enough matches to gather.
 */
async function searchPage(context: Context, run: Run, text: TextQuery, query: Condition): Promise<Row[]> {
  const gather = (terms: Condition) =>
    sql`(select * from listings where terms @@ ${terms} and ${whereOf(run)} offset 0) gathered`;
  const walkLength = Math.ceil(Math.sqrt(text.listings * PAGE_FETCH));
  if (text.expected <= walkLength) {
    return firstPage(
      context,
      run,
      gather(run.isUnfiltered ? unseen(query, 'tsquery') : query),
      run.isUnfiltered,
    );
  }
  const first = sql`(select * from listings where ${whereOf(run)} order by ${orderOf(run)} limit ${sql.lit(walkLength)})`;
  const rows = await firstPage(context, run, sql`${first} walked where terms @@ ${query}`);
  return rows.length === PAGE_FETCH ? rows : firstPage(context, run, gather(query));
}

/** Best match: first the ads whose title, make and model hold all the words, under key 1, and then the rest. */
async function bestMatchPage(context: Context, run: Run, text: TextQuery): Promise<Row[]> {
  const inHeadline = termsQuery(text.matches, HEADLINE);
  const isPastHeadlines = run.after?.[0] === 0;
  const best = isPastHeadlines
    ? []
    : (await searchPage(context, run, text, inHeadline)).map((row) => ({ ...row, key: 1 }));
  if (best.length === PAGE_FETCH) return best;
  const restRun = { ...run, after: isPastHeadlines ? run.after : undefined };
  return [
    ...best,
    ...(await searchPage(context, restRun, text, sql`(${termsQuery(text.matches)} && !!${inHeadline})`)),
  ];
}

const cursorShape = z.tuple([z.enum(AD_SORTS), z.int(), z.int()]);

function readAfter(cursor: string | undefined, sort: AdSort): After | undefined {
  const place = readCursor(cursor, cursorShape);
  if (place && place[0] !== sort) throw foreignCursor();
  return place && [place[1], place[2]];
}

/** A page of the board, with each card as the JSON that was stored when the ad was listed. */
export async function listCards(context: Context, asked: AdFilters, viewerId: string | undefined) {
  const sort = asked.sort === 'newest' || usefulSorts(asked).includes(asked.sort) ? asked.sort : 'newest';
  const conditions = conditionsOf(asked);
  const run: Run = {
    key: SORT_KEYS[sort],
    after: readAfter(asked.cursor, sort),
    where: [visibleFrom({ now: context.clock.now(), viewerId }), ...conditions],
    isUnfiltered: conditions.length === 0,
  };
  const search = (text: TextQuery | undefined) => {
    if (!text) return firstPage(context, run, sql`listings where ${whereOf(run)}`, run.isUnfiltered);
    return sort === 'relevance'
      ? bestMatchPage(context, run, text)
      : searchPage(context, run, text, termsQuery(text.matches));
  };
  const { result, correctedQuery } = await searchForgivingly(
    context,
    asked.q,
    search,
    (rows) => rows.length === 0,
  );
  return {
    ...pageFrom(
      result,
      (row) => row.card,
      (row) => [sort, row.key, row.position],
    ),
    correctedQuery,
  };
}

/** Counts other members' matching ads that were first published after one position and up to another. */
export async function countNewListings(
  context: Context,
  filters: AdFilters,
  viewerId: string,
  after: number,
  upTo: number,
) {
  const where = [
    visibleFrom({ now: context.clock.now(), viewerId }),
    ...conditionsOf(filters),
    ...(filters.q ? [hasWords((await readTextQuery(context, filters.q)).matches)] : []),
  ];
  const { rows } = await sql<{ ads: number }>`
    select count(*) as ads from listings
    where position > ${after} and first_position between ${after + 1} and ${upTo} and seller_id <> ${viewerId} and ${allOf(where)}
  `.execute(context.db);
  return rows[0]?.ads ?? 0;
}
