import { HOUR } from '@city-guide/contract/common/durations';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { shifted } from '../../platform/clock';
import { route } from '../../platform/http/route';
import type { Routes } from '../../platform/module';
import { mapPage, pageByOffset, pageByTime } from '../../platform/paging';
import { illegalMove, notFound } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { TicketRow } from '../../schema/tickets';
import { memberOf } from '../members/accounts/access';
import { findSession, openOrder, toTicket } from './orders';
import { followSessions } from './session-changes';

export const ticketRoutes: Routes = (api, context) => {
  const { db, clock } = context;
  const ticketsOf = (request: FastifyRequest) =>
    db
      .selectFrom('tickets')
      .selectAll()
      .where('memberId', '=', memberOf(request).id)
      .where('isRemoved', '=', false);
  const findOwn = (request: FastifyRequest, id: string) =>
    ticketsOf(request)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('ticket'));
  const shown = (row: TicketRow) => toTicket(row, clock.now());

  route(api, 'GET /sessions/:id', async ({ params }) => {
    const session = await findSession(context, params.id);
    return { ...session, isOnSale: session.ticketUrl !== null };
  });

  route(api, 'POST /tickets', { access: 'member' }, async (request) =>
    shown(await openOrder(context, memberOf(request).id, request.body)),
  );

  route(api, 'GET /tickets/:id', { access: 'member' }, async (request) => {
    await followSessions(context, memberOf(request).id);
    return shown(await findOwn(request, request.params.id));
  });

  route(api, 'DELETE /tickets/:id', { access: 'member' }, async (request) => {
    const { id } = await findOwn(request, request.params.id);
    await db
      .updateTable('tickets')
      .set({ isRemoved: true })
      .where('id', '=', id)
      .where('status', '<>', 'paid')
      .returning('id')
      .executeTakeFirstOrThrow(() => illegalMove(say('refusals:ticket.paidStays')));
  });

  route(api, 'GET /me/tickets', { access: 'member' }, async (request) => {
    const { cursor, order, sessionId } = request.query;
    await followSessions(context, memberOf(request).id);
    const tickets = ticketsOf(request).where((eb) => eb.and({ sessionId }));
    if (order !== 'paid-first') return mapPage(await pageByTime(tickets, cursor), shown);
    // A ticket is still needed at the door after its session has started.
    const lately = shifted(clock.now(), -3 * HOUR);
    const ordered = tickets
      .orderBy(
        sql`starts_at < ${lately}, status <> 'paid', abs(extract(epoch from starts_at - ${lately}::timestamptz))`,
      )
      .orderBy('createdAt', 'desc')
      .orderBy('id');
    return mapPage(
      await pageByOffset(cursor, (limit, offset) => ordered.limit(limit).offset(offset).execute()),
      shown,
    );
  });
};
