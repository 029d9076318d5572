import type { OrganisationsQuery, PinsQuery, PlacePin } from '@city-guide/contract/guide/directory';
import type { GeoPoint } from '@city-guide/contract/guide/distance';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { PAGE_FETCH } from '../../platform/cursor';
import type { Db } from '../../platform/database/tables';
import { anyOf } from '../feed/content-store';
import { offsetOf, pageAt } from '../feed/offset-paging';
import { ratingColumns } from '../guide-posts/visibility';
import { placeCondition } from './place-filter';
import { onUnitSphere } from './sphere';

/** A map view is cut into this many rows and columns, and each cell gives at most one pin. */
const PIN_GRID = { rows: 8, columns: 6 };

export const selectSummaries = (db: Db) =>
  db
    .selectFrom('organisations')
    .select(['id', 'name', 'categoryIds', 'address', 'lat', 'lon', 'phones', 'website', 'imageUrl', 'hours'])
    .select(ratingColumns('organisation', 'organisations.id'));

function nearestFirst(origin: GeoPoint) {
  const { x, y, z } = onUnitSphere(origin);
  return sql`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}), id`;
}

export async function listOrganisations(
  context: Context,
  { lat, lon, cursor, ...filter }: OrganisationsQuery,
) {
  const { db } = context;
  const offset = offsetOf(cursor);
  const order = lat === undefined || lon === undefined ? sql`sort_name, id` : nearestFirst({ lat, lon });
  const page = db
    .selectFrom('organisations')
    .select('id')
    .where(await placeCondition(context, filter))
    .orderBy(order)
    .limit(PAGE_FETCH)
    .offset(offset);
  return pageAt(offset, await selectSummaries(db).where('id', 'in', page).orderBy(order).execute());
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
