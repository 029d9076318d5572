import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByOffset, wholeList } from '../../../platform/paging';
import { notFound } from '../../../platform/problem';
import { listCategories } from './categories';
import { listOrganisations, listPins, selectSummaries } from './organisations';
import { placeCondition } from './place-filter';
import { selectCurrentPromotions } from './promotions';

const MAX_PROMOTIONS_OF_A_PLACE = 50;

export const directoryRoutes: Routes = (api, context) => {
  const { db } = context;

  route(api, 'GET /organisation-categories', async () => wholeList(await listCategories(db)));
  route(api, 'GET /organisations', ({ query }) => listOrganisations(context, query));
  route(api, 'GET /organisation-pins', async ({ query }) => wholeList(await listPins(context, query)));

  route(api, 'GET /organisations/:id', async ({ params: { id } }) => {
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
  });

  route(api, 'GET /promotions', async ({ query: { category, cursor } }) => {
    const offers = selectCurrentPromotions(context).where(await placeCondition(context, { category }));
    return pageByOffset(cursor, (limit, offset) => offers.limit(limit).offset(offset).execute());
  });
};
