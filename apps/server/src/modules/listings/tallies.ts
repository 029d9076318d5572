import type { AdFilters } from '@city-guide/contract/board/filters';
import { kindsWithin } from '@city-guide/contract/board/scope';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { sql } from 'kysely';
import { unseen } from '../../platform/database/prepared';
import { termsQuery } from '../../platform/search-language';
import { NO_PRICE, splitIntoBands, type Span } from './price-bands';
import {
  allOf,
  blockedSellers,
  conditionsOf,
  inKinds,
  spanOf,
  visibleFrom,
  type Condition,
  type Viewpoint,
} from './selection';
import type { TextQuery } from './text-query';

/** What is counted: each listing once under its make, which may be empty, or once under each of its tags. */
export type Axis = 'make' | 'tag';

const VALUES = { make: sql`make`, tag: sql`unnest(tags)` };

/** Whether `listing_counts` knows enough to answer: it is kept by subcategory and price alone. */
export const isPrecounted = (
  { seller, withPhotos, ranges, choices }: AdFilters,
  text: TextQuery | undefined,
) =>
  !text &&
  !seller &&
  !withPhotos &&
  Object.keys(choices).length === 0 &&
  Object.keys(ranges).every((name) => name === 'price');

/**
 * Exact counts from few rows: the stored counts of the price bands inside the range, plus the listings at its
 * two ends, less the listings that have just expired or whose seller the viewer has blocked.
 */
function fromStoredCounts(axis: Axis, filters: AdFilters, { now, viewerId }: Viewpoint): Condition {
  const scope = inKinds(kindsWithin(filters));
  const span: Span = filters.ranges.price ? spanOf(filters.ranges.price) : [NO_PRICE, MAX_PRICE];
  const { bands, ends } = splitIntoBands(span);
  const listings = (ads: 1 | -1, source: Condition, [min, max]: Span) => {
    const priced = sql`price between ${unseen(min, 'bigint')} and ${unseen(max, 'bigint')}`;
    return sql`select kind, ${VALUES[axis]}, ${sql.lit(ads)} from ${source} where ${allOf([...scope, priced])}`;
  };
  // Fenced off, so that the few hidden listings are found by their own index and not by price.
  const hidden = (where: Condition) =>
    listings(-1, sql`(select * from listings where ${where} offset 0) hidden`, span);
  const inBands = sql`axis = ${sql.lit(axis)} and band = any(${unseen(bands, 'smallint[]')})`;

  return sql.join(
    [
      sql`select kind, value, ads from listing_counts where ${allOf([inBands, ...scope])}`,
      ...ends.map((end) => listings(1, sql`listings`, end)),
      // With one unseen bound the planner would expect a third of the table, and with two it expects few.
      hidden(sql`expires_at between ${unseen('-infinity', 'timestamptz')} and ${unseen(now, 'timestamptz')}`),
      ...(viewerId
        ? [
            hidden(
              sql`seller_id in ${blockedSellers(viewerId)} and ${visibleFrom({ now, viewerId: undefined })}`,
            ),
          ]
        : []),
    ],
    sql` union all `,
  );
}

// With more matches than this, a plan that PostgreSQL shares between workers is the faster one.
const PARALLEL_MATCHES = 200_000;

function fromListings(
  axis: Axis,
  filters: AdFilters,
  text: TextQuery | undefined,
  viewpoint: Viewpoint,
): Condition {
  const where = conditionsOf(filters);
  if (text) {
    // Shown a common word alone, the planner tests it on every row, which is slower than reading its index.
    const query = termsQuery(text.matches);
    where.push(
      sql`terms @@ ${where.length === 0 && text.expected < PARALLEL_MATCHES ? unseen(query, 'tsquery') : query}`,
    );
  }
  // Many listings share all their tags, so grouping comes before taking the tags apart.
  const column = sql.raw(axis === 'make' ? 'make' : 'tags');
  return sql`
    select kind, ${VALUES[axis]} as value, ads
    from (select kind, ${column}, count(*)::integer as ads from listings where ${allOf([...where, visibleFrom(viewpoint)])} group by 1, 2) alike`;
}

/** A query for the rows `(kind, value, ads)`: how many visible listings of each kind match and have each value. */
export function tallyOf(
  axis: Axis,
  filters: AdFilters,
  text: TextQuery | undefined,
  viewpoint: Viewpoint,
): Condition {
  const parts = isPrecounted(filters, text)
    ? fromStoredCounts(axis, filters, viewpoint)
    : fromListings(axis, filters, text, viewpoint);
  return sql`select kind, value, sum(ads) as ads from (${parts}) parts group by 1, 2 having sum(ads) > 0`;
}
