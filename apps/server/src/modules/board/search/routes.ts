import { route } from '../../../platform/http/route';
import type { Routes } from '../../../platform/module';
import { facetsOf } from './facets';
import { listCards } from './list';

export const listingRoutes: Routes = (api, context) => {
  route(api, 'GET /ads', ({ query, member }) => listCards(context, query, member?.id));
  route(api, 'GET /ads/facets', ({ query, member }) => facetsOf(context, query, member?.id));
};
