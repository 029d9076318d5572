import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import {
  organisationSchema,
  organisationsQuerySchema,
  organisationSummarySchema,
  pinsQuerySchema,
  placeCategorySchema,
  placePinSchema,
  promotionSchema,
  promotionsQuerySchema,
} from '@city-guide/contract/guide/directory';
import type { Routes } from '../../../platform/module';
import { offsetOf, PAGE_FETCH, pageAt, wholeList } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { listCategories } from './categories';
import { listOrganisations, listPins, selectSummaries } from './organisations';
import { placeCondition } from './place-filter';
import { selectCurrentPromotions } from './promotions';

const MAX_PROMOTIONS_OF_A_PLACE = 50;

export const directoryRoutes: Routes = (app, context) => {
  const { db } = context;

  app.get(
    '/organisation-categories',
    { schema: { response: { 200: pageOf(placeCategorySchema) } } },
    async () => wholeList(await listCategories(db)),
  );

  app.get(
    '/organisations',
    {
      schema: { querystring: organisationsQuerySchema, response: { 200: pageOf(organisationSummarySchema) } },
    },
    ({ query }) => listOrganisations(context, query),
  );

  app.get(
    '/organisation-pins',
    { schema: { querystring: pinsQuerySchema, response: { 200: pageOf(placePinSchema) } } },
    async ({ query }) => wholeList(await listPins(context, query)),
  );

  app.get(
    '/organisations/:id',
    { schema: { params: idParamsSchema, response: { 200: organisationSchema } } },
    async ({ params: { id } }) => {
      const [place, categories, promotions] = await Promise.all([
        selectSummaries(db).where('id', '=', id).executeTakeFirst(),
        listCategories(db),
        selectCurrentPromotions(context)
          .where('organisationId', '=', id)
          .limit(MAX_PROMOTIONS_OF_A_PLACE)
          .execute(),
      ]);
      if (!place) throw notFound('place');
      const own = categories.filter((category) => place.categoryIds.includes(category.id));
      return { ...place, promotions, categoryNames: own.map((category) => category.name) };
    },
  );

  app.get(
    '/promotions',
    { schema: { querystring: promotionsQuerySchema, response: { 200: pageOf(promotionSchema) } } },
    async ({ query: { category, cursor } }) => {
      const offset = offsetOf(cursor);
      const offers = selectCurrentPromotions(context).where(await placeCondition(context, { category }));
      return pageAt(offset, await offers.limit(PAGE_FETCH).offset(offset).execute());
    },
  );
};
