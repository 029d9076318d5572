import { savedSearchSchema } from '@city-guide/contract/board/views';
import { idParamsSchema as params, pageOf } from '@city-guide/contract/common/paging';
import { z } from 'zod';
import type { Routes } from '../../../platform/module';
import { memberOf } from '../../members/accounts/access';
import { lastPosition } from '../ads/positions';
import { listSearches, saveSearch } from './searches';

const config = { access: 'member' } as const;
const body = z.object({ query: z.string().max(4000) });

export const savedSearchRoutes: Routes = (app, context) => {
  const { db } = context;

  app.get(
    '/me/saved-searches',
    {
      config,
      schema: {
        summary: 'All saved searches, with counts of new matches',
        response: { 200: pageOf(savedSearchSchema) },
      },
    },
    async (request) => ({ items: await listSearches(context, memberOf(request).id), nextCursor: null }),
  );

  app.post(
    '/me/saved-searches',
    {
      config,
      schema: { summary: 'Save the query string of a search', body, response: { 201: savedSearchSchema } },
    },
    async (request, reply) =>
      reply.code(201).send(await saveSearch(context, memberOf(request).id, request.body.query)),
  );

  app.post(
    '/me/saved-searches/:id/seen',
    { config, schema: { summary: "Count a saved search's new matches from now on", params } },
    async (request, reply) => {
      const position = await lastPosition(db);
      await db
        .updateTable('savedSearches')
        .set({ seenPosition: position, notifiedPosition: position })
        .where('id', '=', request.params.id)
        .where('memberId', '=', memberOf(request).id)
        .execute();
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/saved-searches/:id',
    { config, schema: { summary: 'Forget a saved search', params } },
    async (request, reply) => {
      await db
        .deleteFrom('savedSearches')
        .where('id', '=', request.params.id)
        .where('memberId', '=', memberOf(request).id)
        .execute();
      return reply.code(204).send();
    },
  );
};
