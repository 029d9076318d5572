import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { pageByOffset } from '../../../platform/paging';
import { todayIn } from '../../../platform/today';
import { eventsOn, findEvent } from './programme';

export const eventRoutes: Routes = (api, context) => {
  route(api, 'GET /events', ({ query: { date = todayIn(context), category, cursor } }) =>
    pageByOffset(cursor, (limit, offset) => eventsOn(context, { date, category, limit, offset })),
  );
  route(api, 'GET /events/:id', ({ params }) => findEvent(context, params.id, todayIn(context)));
};
