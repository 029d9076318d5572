import type { AdFilters } from '@city-guide/contract/board/filters';
import { kindsWithin } from '@city-guide/contract/board/scope';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { sql } from 'kysely';
import { prepared, unseen } from '../../../platform/database/prepared';
import { termsQuery } from '../../../platform/search-language';
import type { Db } from '../../../schema/tables';
import { NO_PRICE, splitIntoBands, type Span } from './price-bands';
import {
  allOf,
  blockedSellers,
  choiceConditions,
  inKinds,
  possibleKinds,
  sharedConditions,
  spanOf,
  visibleFrom,
  type Condition,
  type Viewpoint,
} from './selection';
import type { TextQuery } from './text-query';

/** What is counted: each listing once under its make, which may be empty, or once under each of its tags. */
type Axis = 'make' | 'tag';

export type Tally = { axis: Axis; filters: AdFilters };

/** `part` is the position of the tally that the row belongs to. */
type TallyRow = [part: number, kind: string, value: string, ads: number, label: string | null];

type Counting = { filters: AdFilters; text: TextQuery | undefined; viewpoint: Viewpoint };

const VALUES = { make: sql`make`, tag: sql`unnest(tags)` };

/** Whether `listing_counts` knows enough to answer: it is kept by subcategory and price alone. */
const isPrecounted = ({ seller, withPhotos, ranges, choices }: AdFilters, text: TextQuery | undefined) =>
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

/** Tallies differ only in their subcategory and their choices, which kind, make and tags are enough to test. */
const ownConditions = ({ filters }: Tally) =>
  allOf([...inKinds(possibleKinds(filters)), ...choiceConditions(filters)]);

const kindsOf = (tallies: Tally[]) =>
  inKinds([...new Set(tallies.flatMap(({ filters }) => possibleKinds(filters)))]);

/** One pass over the listings for all the tallies that need it, grouping those that are alike in every facet. */
function alikeListings(tallies: Tally[], { filters, text, viewpoint }: Counting): Condition {
  const where = [...kindsOf(tallies), ...sharedConditions(filters)];
  if (text) {
    // Shown a common word alone, the planner tests it on every row, which is slower than reading its index.
    const query = termsQuery(text.matches);
    const isAlone = where.length === 0 && text.expected < PARALLEL_MATCHES;
    where.push(sql`terms @@ ${isAlone ? unseen(query, 'tsquery') : query}`);
  }
  if (tallies.every((tally) => Object.keys(tally.filters.choices).length > 0)) {
    where.push(sql`coalesce(${sql.join(tallies.map(ownConditions), sql` or `)}, false)`);
  }
  const tagged = tallies.filter(
    ({ axis, filters }) => axis === 'tag' || Object.keys(filters.choices).length > 0,
  );
  const tags = sql`case when ${allOf(kindsOf(tagged))} then tags end`;
  return sql`
    select kind, make, tags, ads from listing_cells join (
      select cell, ${tagged.length > 0 ? tags : sql`null::text[]`} as tags, count(*)::integer as ads from listings
      where ${allOf([...where, visibleFrom(viewpoint)])} group by ${sql.raw(tagged.length > 0 ? '1, 2' : '1')}
    ) counted using (cell)`;
}

/** How many visible listings of each kind match and have each value. One statement, so all are of one moment. */
export async function countTallies(db: Db, tallies: Tally[], counting: Counting): Promise<TallyRow[]> {
  const scanned = tallies.filter((tally) => !isPrecounted(tally.filters, counting.text));
  const parts = tallies.map((tally, part) => {
    const rows = scanned.includes(tally)
      ? sql`select kind, ${VALUES[tally.axis]} as value, ads from alike where ${ownConditions(tally)}`
      : fromStoredCounts(tally.axis, tally.filters, counting.viewpoint);
    return sql`
      select ${sql.lit(part)} as part, kind, value, sum(ads) as ads from (${rows}) counted
      group by kind, value having sum(ads) > 0`;
  });
  const { rows } = await sql<{ rows: TallyRow[] | null }>`
    ${scanned.length > 0 ? sql`with alike as materialized (${alikeListings(scanned, counting)})` : sql``}
    select json_agg(json_build_array(part, kind, value, ads, (select label from listing_spellings where tag = value))) as rows
    from (${sql.join(parts, sql` union all `)}) parts
    ${scanned.length > 0 ? sql`` : prepared}`.execute(db);
  return rows[0]?.rows ?? [];
}
