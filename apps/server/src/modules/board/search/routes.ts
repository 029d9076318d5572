import { adFacetsSchema, adPageSchema } from '@city-guide/contract/board/views';
import type { Routes } from '../../../platform/module';
import { facetsOf } from './facets';
import { listCards } from './list';
import { filtersSchemaOf } from './selection';

export const listingRoutes: Routes = (app, context) => {
  const querystring = filtersSchemaOf(context);

  app.get(
    '/ads',
    { schema: { summary: 'Find active ads', querystring, response: { 200: adPageSchema } } },
    async (request, reply) => {
      const { items, ...rest } = await listCards(context, request.query, request.member?.id);
      // The cards are JSON already, and go out without being parsed.
      const json = `{"items":[${items.join(',')}],${JSON.stringify(rest).slice(1)}`;
      return reply.type('application/json; charset=utf-8').send(json as never);
    },
  );

  app.get(
    '/ads/facets',
    {
      schema: {
        summary: 'Exact counts for the same filters',
        querystring,
        response: { 200: adFacetsSchema },
      },
    },
    (request) => facetsOf(context, request.query, request.member?.id),
  );
};
