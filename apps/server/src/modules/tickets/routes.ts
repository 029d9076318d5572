import { cursorSchema, idParamsSchema, pageOf } from '@city-guide/contract/common/paging';
import { sessionOfferSchema, ticketOrderSchema, ticketSchema } from '@city-guide/contract/members/tickets';
import { z } from 'zod';
import type { Routes } from '../../platform/module';
import { newestFirst, pageFrom } from '../../platform/paging';
import { notFound } from '../../platform/problem';
import { memberOf } from '../members/accounts/access';
import { findSession, openOrder, toTicket } from './orders';

export const ticketRoutes: Routes = (api, context) => {
  const { db, clock } = context;
  const config = { access: 'member' } as const;
  const ticketsOf = (userId: string) => db.selectFrom('tickets').selectAll().where('userId', '=', userId);

  api.get(
    '/sessions/:id',
    { schema: { params: idParamsSchema, response: { 200: sessionOfferSchema } } },
    async (request) => {
      const session = await findSession(context, request.params.id);
      return { ...session, startsAt: session.startsAt.toISOString(), isOnSale: session.ticketUrl !== null };
    },
  );

  api.post(
    '/tickets',
    { config, schema: { body: ticketOrderSchema, response: { 201: ticketSchema } } },
    async (request, reply) =>
      reply
        .code(201)
        .send(toTicket(await openOrder(context, memberOf(request).id, request.body.sessionId), clock.now())),
  );

  api.get(
    '/tickets/:id',
    { config, schema: { params: idParamsSchema, response: { 200: ticketSchema } } },
    async (request) => {
      const row = await ticketsOf(memberOf(request).id)
        .where('id', '=', request.params.id)
        .executeTakeFirst();
      if (!row) throw notFound('ticket');
      return toTicket(row, clock.now());
    },
  );

  const list = {
    querystring: z.strictObject({ cursor: cursorSchema }),
    response: { 200: pageOf(ticketSchema) },
  };
  api.get('/me/tickets', { config, schema: list }, async (request) => {
    const rows = await ticketsOf(memberOf(request).id)
      .$call(newestFirst('createdAt', 'id', request.query.cursor))
      .execute();
    return pageFrom(
      rows,
      (row) => toTicket(row, clock.now()),
      (row) => [row.createdAt, row.id],
    );
  });
};
