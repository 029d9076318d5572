import { HOUR, MINUTE } from '@city-guide/contract/common/durations';
import type { TicketOrder } from '@city-guide/contract/members/tickets';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { spendAllowance, type Allowance } from '../../platform/allowance';
import { shifted } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { notFound, Problem } from '../../platform/problem';
import { say } from '../../platform/texts';
import type { TicketRow } from '../../schema/tickets';
import { withUserId } from '../members/posts/authors';

export const RETURN_PATH = '/tickets/return';
export const PRETEND_CHECKOUT_PATH = '/sample-cinema/checkout';

const AWAITED_MS = 10 * MINUTE;
const ORDERS: Allowance = { kind: 'ticket', max: 30, windowMs: HOUR };

export function toTicket(row: TicketRow, now: Date) {
  const isWatched = row.status !== 'paid' && now < shifted(row.openedAt, AWAITED_MS);
  return { ...withUserId(row), isWatched, isAwaited: isWatched && row.status === 'pending' };
}

/** `ticketUrl` is null once the session is not on sale. */
export async function findSession({ db, clock }: Context, sessionId: string) {
  const session = await db
    .selectFrom('eventSessions')
    .innerJoin('events', 'events.id', 'eventId')
    .leftJoin('organisations as venue', 'venue.id', 'venueId')
    .select([
      'eventSessions.id as sessionId',
      'eventId',
      'events.title as eventTitle',
      'startsAt',
      'price',
      'ticketUrl',
    ])
    .select(['venue.name as venueName', 'venue.address as venueAddress'])
    .where('eventSessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw notFound('session');
  return session.startsAt > clock.now() ? session : { ...session, ticketUrl: null };
}

/** Opens an order. While one for this session is pending it is reopened, so a second tap orders nothing twice. */
export async function openOrder(
  context: Context,
  memberId: string,
  { sessionId, ticketId }: TicketOrder,
): Promise<TicketRow> {
  const paid = context.db
    .selectFrom('tickets')
    .selectAll()
    .where((eb) => eb.and({ id: ticketId, memberId, sessionId, status: 'paid' }));
  const paidMeanwhile = ticketId && (await paid.executeTakeFirst());
  if (paidMeanwhile) return paidMeanwhile;

  const { ticketUrl, ...summary } = await findSession(context, sessionId);
  if (!ticketUrl) throw new Problem(409, 'not-on-sale', say('refusals:ticket.notOnSale'));
  const now = context.clock.now();
  const opening = { ...summary, openedAt: now, movedFrom: null, isCancelled: false, isRemoved: false };
  const orderRef = randomBytes(8).toString('hex').toUpperCase();
  const checkout = new URL(ticketUrl);
  checkout.searchParams.set('orderRef', orderRef);
  checkout.searchParams.set('sessionId', sessionId);
  checkout.searchParams.set('returnUrl', context.publicUrl + RETURN_PATH);
  const isPretend = context.settings.city.isSample && checkout.pathname === PRETEND_CHECKOUT_PATH;

  return context.db.transaction().execute(async (trx) => {
    await spendAllowance(trx, memberId, ORDERS, now);
    return trx
      .insertInto('tickets')
      .values({
        ...opening,
        id: newId(),
        memberId,
        orderRef,
        status: 'pending',
        checkoutUrl: checkout.href,
        isPretend,
        createdAt: now,
      })
      .onConflict((conflict) =>
        conflict
          .columns(['memberId', 'sessionId'])
          .where((eb) => eb('status', '=', sql.lit('pending')))
          .doUpdateSet(opening),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Lines for the operator. Nothing of the sample city survives into a configured one. */
export async function prepareTickets({ db, settings }: Context): Promise<string[]> {
  if (settings.city.isSample) return [];
  await db.deleteFrom('tickets').where('isPretend', '=', true).execute();
  // eslint-disable-next-line no-restricted-syntax -- for the operator
  return settings.CINEMA_SECRET ? [] : ['  CINEMA_SECRET is not set, so ticket orders will stay pending.'];
}
