import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { adFiltersSchema, type AdFilters, type Range } from '@city-guide/contract/board/filters';
import { kindsWithin, parameterOf, type Scope } from '@city-guide/contract/board/scope';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { termsQuery, type WordMatch } from '../../platform/search-language';
import { kindOf, tagOf } from './listing-row';
import type { Span } from './price-bands';

export type Condition = RawBuilder<unknown>;

/** Who is looking, and when: what decides which listings are hidden. */
export type Viewpoint = { now: Date; viewerId: string | undefined };

const schemas = new WeakMap<Context, ReturnType<typeof adFiltersSchema>>();

export function filtersSchemaOf(context: Context) {
  const schema = schemas.get(context) ?? adFiltersSchema(context.settings.city);
  schemas.set(context, schema);
  return schema;
}

export const allOf = (conditions: Condition[]): Condition =>
  conditions.length > 0 ? sql.join(conditions, sql` and `) : sql`true`;

export const blockedSellers = (viewerId: string) =>
  sql`(select blocked_id from blocks where member_id = ${viewerId})`;

export function visibleFrom({ now, viewerId }: Viewpoint): Condition {
  // Nearly every listing passes, so `is true` keeps the planner from reading the expiry index for it.
  const isCurrent = sql`(expires_at > ${now}) is true`;
  return viewerId ? sql`${isCurrent} and seller_id not in ${blockedSellers(viewerId)}` : isCurrent;
}

export const inKinds = (scope: Scope): Condition =>
  sql`kind in (${sql.join(kindsWithin(scope).map((kind) => sql.lit(kindOf(kind))))})`;

export const priceSpan = ({ min = 0, max = MAX_PRICE }: Range): Span => [min, max];

/** The tags of which a listing needs one, for a multi-select filter. */
export function chosenTags(parameter: string, values: string[]): string[] {
  const attribute = ATTRIBUTES.find((each) => parameterOf(each) === parameter);
  return attribute ? values.map((value) => tagOf(attribute, value)) : [];
}

function inRange(name: string, range: Range, sort: AdFilters['sort']): Condition {
  if (name === 'price') {
    // Said of the column that the list is sorted by, so that one index serves both.
    const [min, max] = priceSpan(range);
    return sort === 'price-asc'
      ? sql`cheapness between ${-max} and ${-min}`
      : sql`price between ${min} and ${max}`;
  }
  const value =
    name === 'year' || name === 'mileage' ? sql.ref(name) : sql`(numbers -> ${sql.lit(name)})::integer`;
  return sql`${value} between ${range.min ?? 0} and ${range.max ?? 2 ** 31 - 1}`;
}

function hasChoice(name: string, values: string[]): Condition {
  const tags = chosenTags(name, values);
  return name === 'make' ? sql`make <> '' and make in (${sql.join(tags)})` : sql`tags && ${tags}::text[]`;
}

/** The filters as conditions on `listings`, all but the query's words. */
export function conditionsOf(filters: AdFilters): Condition[] {
  const { category, subcategory, seller, withPhotos, ranges, choices, sort } = filters;
  return [
    ...(subcategory ? [inKinds(filters)] : category ? [sql`category = ${sql.lit(category)}`] : []),
    ...(seller ? [sql`seller_id = ${seller}`] : []),
    ...(withPhotos ? [sql`has_photos`] : []),
    ...Object.entries(ranges).map(([name, range]) => inRange(name, range, sort)),
    ...Object.entries(choices).map(([name, values]) => hasChoice(name, values)),
  ];
}

export const hasWords = (matches: WordMatch[]): Condition => sql`terms @@ ${termsQuery(matches)}`;
