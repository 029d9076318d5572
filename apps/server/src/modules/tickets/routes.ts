import type { FastifyRequest } from 'fastify';
import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { mapPage, pageByTime } from '../../platform/paging';
import { notFound } from '../../platform/problem';
import type { TicketRow } from '../../schema/tickets';
import { memberOf } from '../members/accounts/access';
import { findSession, openOrder, toTicket } from './orders';

export const ticketRoutes: Routes = (api, context) => {
  const { db, clock } = context;
  const ticketsOf = (request: FastifyRequest) =>
    db.selectFrom('tickets').selectAll().where('memberId', '=', memberOf(request).id);
  const shown = (row: TicketRow) => toTicket(row, clock.now());

  route(api, 'GET /sessions/:id', async ({ params }) => {
    const session = await findSession(context, params.id);
    return { ...session, isOnSale: session.ticketUrl !== null };
  });

  route(api, 'POST /tickets', { access: 'member' }, async (request) =>
    shown(await openOrder(context, memberOf(request).id, request.body.sessionId)),
  );

  route(api, 'GET /tickets/:id', { access: 'member' }, async (request) => {
    const ticket = ticketsOf(request).where('id', '=', request.params.id);
    return shown(await ticket.executeTakeFirstOrThrow(() => notFound('ticket')));
  });

  route(api, 'GET /me/tickets', { access: 'member' }, async (request) =>
    mapPage(await pageByTime(ticketsOf(request), request.query.cursor), shown),
  );
};
