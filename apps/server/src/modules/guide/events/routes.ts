import { idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { cityEventSchema, eventListingSchema, eventsQuerySchema } from '@city-guide/contract/guide/events';
import type { Routes } from '../../../platform/module';
import { offsetOf, PAGE_FETCH, pageAt } from '../../../platform/paging';
import { todayIn } from '../../../platform/today';
import { eventsOn, findEvent } from './programme';

export const eventRoutes: Routes = (app, context) => {
  app.get(
    '/events',
    { schema: { querystring: eventsQuerySchema, response: { 200: pageOf(eventListingSchema) } } },
    async ({ query: { date = todayIn(context), category, cursor } }) => {
      const offset = offsetOf(cursor);
      return pageAt(offset, await eventsOn(context, { date, category, limit: PAGE_FETCH, offset }));
    },
  );

  app.get(
    '/events/:id',
    { schema: { params: idParamsSchema, response: { 200: cityEventSchema } } },
    ({ params }) => findEvent(context, params.id, todayIn(context)),
  );
};
