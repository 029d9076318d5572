import { pageOf } from '@city-guide/contract/common/paging';
import { leisureCollectionSchema } from '@city-guide/contract/guide/directory';
import { anyOf } from '../../../platform/database/bulk';
import type { Routes } from '../../../platform/module';
import { cursorQuerySchema, offsetOf, PAGE_FETCH, pageAt } from '../../../platform/paging';

export const leisureRoutes: Routes = (app, { db }) => {
  app.get(
    '/leisure-collections',
    { schema: { querystring: cursorQuerySchema, response: { 200: pageOf(leisureCollectionSchema) } } },
    async ({ query }) => {
      const offset = offsetOf(query.cursor);
      const collections = await db
        .selectFrom('leisureCollections')
        .select(['id', 'title', 'organisationIds'])
        .orderBy('position')
        .orderBy('id')
        .limit(PAGE_FETCH)
        .offset(offset)
        .execute();
      const places = await db
        .selectFrom('organisations')
        .select(['id', 'name', 'address', 'imageUrl'])
        .where('id', '=', anyOf(collections.flatMap((collection) => collection.organisationIds)))
        .execute();
      const placesById = new Map(places.map((place) => [place.id, place]));
      const withPlaces = collections.map((collection) => ({
        ...collection,
        organisations: [...new Set(collection.organisationIds)].flatMap((id) => placesById.get(id) ?? []),
      }));
      return pageAt(offset, withPlaces);
    },
  );
};
