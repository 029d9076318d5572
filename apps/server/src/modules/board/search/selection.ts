import { ATTRIBUTES, type Attribute } from '@city-guide/contract/board/catalogue';
import { adFiltersSchema, type AdFilters, type Range } from '@city-guide/contract/board/filters';
import {
  attributesWithin,
  KINDS,
  kindsWithin,
  parameterOf,
  type Kind,
  type Scope,
} from '@city-guide/contract/board/scope';
import { MAX_PRICE } from '@city-guide/contract/common/fields';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../platform/context';
import { kindOf, tagOf } from './listing-row';
import type { Span } from './price-bands';

export type Condition = RawBuilder<unknown>;

/** Who is looking, and when: what decides which listings are hidden. */
export type Viewpoint = { now: Date; viewerId: string | undefined };

/** A column that holds the value of a range filter, or its negative. Listings without a value lie below any range. */
export type RangeColumn = { range: string; column: string; isNegated?: true };

export const PRICE: RangeColumn = { range: 'price', column: 'price' };
export const CHEAPNESS: RangeColumn = { range: 'price', column: 'cheapness', isNegated: true };
export const YEAR: RangeColumn = { range: 'year', column: 'year' };
export const FRESHNESS: RangeColumn = { range: 'mileage', column: 'freshness', isNegated: true };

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

const ATTRIBUTES_OF = new Map(KINDS.map((kind) => [kind, attributesWithin(kind)]));

/** The kinds in scope that have every filtered attribute: only trucks can be tippers, so no other need be read. */
export function possibleKinds(filters: AdFilters): Kind[] {
  const { ranges, choices } = filters;
  const names = [...Object.keys(ranges), ...Object.keys(choices)].filter((name) => name !== 'price');
  const canMeet = (attribute: Attribute, name: string) =>
    parameterOf(attribute) === name &&
    (attribute.type !== 'choice' || attribute.options.some((option) => choices[name]?.includes(option)));
  return kindsWithin(filters).filter((kind) =>
    names.every((name) => ATTRIBUTES_OF.get(kind)?.some((attribute) => canMeet(attribute, name))),
  );
}

export function inKinds(kinds: Scope[]): Condition[] {
  if (kinds.length === KINDS.length) return [];
  return [
    kinds.length > 0 ? sql`kind in (${sql.join(kinds.map((kind) => sql.lit(kindOf(kind))))})` : sql`false`,
  ];
}

export const spanOf = ({ min = 0, max = MAX_PRICE }: Range, column?: RangeColumn): Span =>
  column?.isNegated ? [-max, -min] : [min, max];

/** The tags of which a listing needs one, for a multi-select filter. */
export function chosenTags(parameter: string, values: string[]): string[] {
  const attribute = ATTRIBUTES.find((each) => parameterOf(each) === parameter);
  return attribute ? values.map((value) => tagOf(attribute, value)) : [];
}

function inRange(name: string, range: Range): Condition {
  const own = [PRICE, YEAR, FRESHNESS].find((column) => column.range === name);
  const value = own ? sql.raw(own.column) : sql`(numbers -> ${sql.lit(name)})::integer`;
  const [min, max] = spanOf(range, own);
  return sql`${value} between ${min}::bigint and ${max}::bigint`;
}

function hasChoice(name: string, values: string[]): Condition {
  const tags = chosenTags(name, values);
  return name === 'make' ? sql`make <> '' and make = any(${tags})` : sql`tags && ${tags}::text[]`;
}

export const choiceConditions = ({ choices }: AdFilters) =>
  Object.entries(choices).map(([name, values]) => hasChoice(name, values));

/** The filters that no facet leaves out. */
export const sharedConditions = ({ seller, withPhotos, ranges }: AdFilters): Condition[] => [
  ...(seller ? [sql`seller_id = ${seller}`] : []),
  ...(withPhotos ? [sql`has_photos`] : []),
  ...Object.entries(ranges).map(([name, range]) => inRange(name, range)),
];

/** The filters as conditions on `listings`, all but the query's words. */
export const conditionsOf = (filters: AdFilters): Condition[] => [
  ...inKinds(possibleKinds(filters)),
  ...sharedConditions(filters),
  ...choiceConditions(filters),
];

export const withoutKey = <Value>(record: Record<string, Value>, key: string | undefined) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => name !== key));
