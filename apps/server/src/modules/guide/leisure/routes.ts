import { anyOf } from '../../../platform/database/bulk';
import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByOffset } from '../../../platform/paging';
import type { Db } from '../../../schema/tables';

async function listCollections(db: Db, limit: number, offset: number) {
  const collections = await db
    .selectFrom('leisureCollections')
    .select(['id', 'title', 'organisationIds'])
    .orderBy('position')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  const places = await db
    .selectFrom('organisations')
    .select(['id', 'name', 'address', 'imageUrl'])
    .where('id', '=', anyOf(collections.flatMap((collection) => collection.organisationIds)))
    .execute();
  const placesById = new Map(places.map((place) => [place.id, place]));
  return collections.map((collection) => ({
    ...collection,
    organisations: [...new Set(collection.organisationIds)].flatMap((id) => placesById.get(id) ?? []),
  }));
}

export const leisureRoutes: Routes = (api, { db }) => {
  route(api, 'GET /leisure-collections', ({ query }) =>
    pageByOffset(query.cursor, (limit, offset) => listCollections(db, limit, offset)),
  );
};
