import type { AdFilters } from '@city-guide/contract/board/filters';
import { AD_SORTS, usefulSorts, type AdSort } from '@city-guide/contract/board/sorts';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context';
import { foreignCursor, PAGE_FETCH, pageFrom, readCursor } from '../../../platform/paging';
import { termsQuery } from '../../../platform/search-language';
import type { Db } from '../../../schema/tables';
import { HEADLINE, storedCard } from './listing-row';
import { findPage, type After, type PageRequest, type PageRow } from './page-query';
import {
  allOf,
  CHEAPNESS,
  conditionsOf,
  FRESHNESS,
  PRICE,
  visibleFrom,
  YEAR,
  type RangeColumn,
} from './selection';
import { readTextQuery, type TextQuery } from './text-query';
import { searchForgivingly } from './typos';

const SORT_KEYS: Partial<Record<AdSort, RangeColumn>> = {
  'price-asc': CHEAPNESS,
  'price-desc': PRICE,
  'year-desc': YEAR,
  'mileage-asc': FRESHNESS,
};

/** First the ads whose title, make and model hold all the words, under key 1, and then the rest. */
async function bestMatchPage(
  db: Db,
  request: PageRequest,
  { matches, expected }: TextQuery,
): Promise<PageRow[]> {
  const inHeadline = termsQuery(matches, HEADLINE);
  const isPastHeadlines = request.after?.[0] === 0;
  const headlines = isPastHeadlines
    ? []
    : await findPage(db, { ...request, text: { query: inHeadline, expected } });
  const best = headlines.map((row) => ({ ...row, key: 1 }));
  if (best.length === PAGE_FETCH) return best;
  const text = { query: sql`(${termsQuery(matches)} && !!${inHeadline})`, expected };
  return [
    ...best,
    ...(await findPage(db, { ...request, text, after: isPastHeadlines ? request.after : undefined })),
  ];
}

const cursorShape = z.tuple([z.enum(AD_SORTS), z.int(), z.int()]);

function readAfter(cursor: string | undefined, sort: AdSort): After | undefined {
  const place = readCursor(cursor, cursorShape);
  if (place && place[0] !== sort) throw foreignCursor();
  return place && [place[1], place[2]];
}

/** A page of the board, with each card as it was stored when the ad was listed. */
export async function listCards(context: Context, filters: AdFilters, viewerId: string | undefined) {
  const { db, clock } = context;
  const sort = usefulSorts(filters).includes(filters.sort) ? filters.sort : 'newest';
  const viewpoint = { now: clock.now(), viewerId };
  const request = { filters, viewpoint, key: SORT_KEYS[sort], after: readAfter(filters.cursor, sort) };
  const search = (text: TextQuery | undefined) =>
    text && sort === 'relevance'
      ? bestMatchPage(db, request, text)
      : findPage(db, {
          ...request,
          text: text && { query: termsQuery(text.matches), expected: text.expected },
        });
  const { result, correctedQuery } = await searchForgivingly(
    context,
    filters.q,
    search,
    (rows) => rows.length === 0,
  );
  return {
    ...pageFrom(result, storedCard, (row) => [sort, row.key, row.position]),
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
  const text = filters.q && (await readTextQuery(context, filters.q));
  const where = [visibleFrom({ now: context.clock.now(), viewerId }), ...conditionsOf(filters)];
  if (text) where.push(sql`terms @@ ${termsQuery(text.matches)}`);
  const { rows } = await sql<{ ads: number }>`
    select count(*) as ads from listings
    where position > ${after} and first_position between ${after + 1} and ${upTo} and seller_id <> ${viewerId} and ${allOf(where)}
  `.execute(context.db);
  return rows[0]?.ads ?? 0;
}
