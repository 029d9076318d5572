import type { OrganisationsQuery, PinsQuery, PlacePin } from '@city-guide/contract/guide/directory';
import { radiansOf, type GeoPoint } from '@city-guide/contract/guide/distance';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../platform/context';
import { anyOf } from '../../../platform/database/bulk';
import { pageByOffset } from '../../../platform/paging';
import type { Db } from '../../../schema/tables';
import { ratingColumns } from '../posts/visibility';
import { placeCondition } from './place-filter';
import { onUnitSphere } from './sphere';

/** A map view is cut into this many rows and columns, and each cell gives at most one pin. */
const PIN_GRID = { rows: 8, columns: 6 };
/** About 1.1 km. */
const NEARBY_DEGREES = 0.01;

export const selectSummaries = (db: Db) =>
  db
    .selectFrom('organisations')
    .select(['id', 'name', 'categoryIds', 'address', 'lat', 'lon', 'phones', 'website', 'imageUrl', 'hours'])
    .select(ratingColumns('organisation', 'organisations.id'));

/** Grows with the distance from `origin`: the squared chord through the unit sphere. */
function remoteness(origin: GeoPoint) {
  const { x, y, z } = onUnitSphere(origin);
  return sql`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z})`;
}

/** A circle around `origin`, with a band of latitude that holds it so that the index can be used. */
const isNearby = (origin: GeoPoint) => sql<SqlBool>`
  lat between ${origin.lat - NEARBY_DEGREES} and ${origin.lat + NEARBY_DEGREES}
  and ${remoteness(origin)} < ${(2 * Math.sin(radiansOf(NEARBY_DEGREES) / 2)) ** 2}`;

export async function listOrganisations(
  context: Context,
  { lat, lon, cursor, ...filter }: OrganisationsQuery,
) {
  const { db } = context;
  const origin = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const order = origin ? sql`${remoteness(origin)}, id` : sql`sort_name, id`;
  const ranked = db
    .selectFrom('organisations')
    .select('id')
    .where(await placeCondition(context, filter))
    .orderBy(order);
  const summariesOf = (ids: typeof ranked) =>
    selectSummaries(db).where('id', 'in', ids).orderBy(order).execute();
  const isUnfiltered = !filter.q && !filter.category;
  return pageByOffset(cursor, async (limit, offset) => {
    const page = ranked.limit(limit).offset(offset);
    // Where the circle fills the page, nothing outside it can be nearer, and the rest of the city need not be ranked.
    const nearby = origin && isUnfiltered ? await summariesOf(page.where(isNearby(origin))) : [];
    return nearby.length === limit ? nearby : summariesOf(page);
  });
}

export async function listPins(
  context: Context,
  { south, north, west, east, ...filter }: PinsQuery,
): Promise<PlacePin[]> {
  const cells = await context.db
    .selectFrom('organisations')
    .select([
      sql<number>`avg(lat)`.as('lat'),
      sql<number>`avg(lon)`.as('lon'),
      sql<number>`count(*)`.as('count'),
      sql<string | null>`case when count(*) = 1 then min(id collate "C") end`.as('id'),
    ])
    .where((eb) => eb.between('lat', south, north).and(eb.between('lon', west, east)))
    .where(await placeCondition(context, filter))
    .groupBy(
      sql`width_bucket(lat, ${south}, ${north}, ${PIN_GRID.rows}), width_bucket(lon, ${west}, ${east}, ${PIN_GRID.columns})`,
    )
    .execute();
  const singles = await context.db
    .selectFrom('organisations')
    .select(['id', 'name'])
    .where('id', '=', anyOf(cells.flatMap((cell) => cell.id ?? [])))
    .execute();
  const names = new Map<string | null, string>(singles.map(({ id, name }) => [id, name]));
  return cells.map((cell) => ({ ...cell, name: names.get(cell.id) ?? null }));
}
