import { DAY } from '@city-guide/contract/common/durations';
import { isEqual } from 'date-fns/isEqual';
import { sql } from 'kysely';
import { shifted } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { TimedTask } from '../../platform/scheduler';
import type { Db } from '../../schema/tables';
import { notify } from '../members/notices/notify';

const venueName = sql<string | null>`coalesce(venue.name, tickets.venue_name)`;
const venueAddress = sql<string | null>`coalesce(venue.address, tickets.venue_address)`;

/** What a feed says once a session has started changes no ticket: it drops such sessions, and may reuse their ids. */
const selectOutdated = (db: Db, now: Date) =>
  db
    .selectFrom('tickets')
    .leftJoin('eventSessions as session', 'session.id', 'tickets.sessionId')
    .leftJoin('events', 'events.id', 'session.eventId')
    .leftJoin('organisations as venue', 'venue.id', 'events.venueId')
    .selectAll('tickets')
    .select(['session.startsAt as newStart', 'events.id as newEventId', 'events.title as newTitle'])
    .select([venueName.as('newVenue'), venueAddress.as('newAddress')])
    .where('tickets.startsAt', '>', shifted(now, -DAY))
    .where(sql<boolean>`case when session.id is null then tickets.starts_at > ${now} and not is_cancelled
      else session.changed_at < tickets.starts_at
        and (is_cancelled, tickets.starts_at, tickets.event_id, event_title, venue_name, venue_address)
          is distinct from (false, session.starts_at, events.id, events.title, ${venueName}, ${venueAddress}) end`);

type Outdated = Awaited<ReturnType<ReturnType<typeof selectOutdated>['executeTakeFirstOrThrow']>>;

/** What to change in a ticket, and the notice that its buyer is due. A new spelling is worth none. */
function changeOf(ticket: Outdated) {
  const { newStart, newEventId, newTitle, newVenue, newAddress } = ticket;
  if (!newStart || !newEventId || !newTitle)
    return { values: { isCancelled: true }, kind: 'session-cancelled' } as const;
  const firstStart = ticket.movedFrom ?? ticket.startsAt;
  const values = {
    isCancelled: false,
    startsAt: newStart,
    movedFrom: isEqual(firstStart, newStart) ? null : firstStart,
    eventId: newEventId,
    eventTitle: newTitle,
    venueName: newVenue,
    venueAddress: newAddress,
  };
  const isElsewhere = newVenue !== ticket.venueName && newAddress !== ticket.venueAddress;
  if (isElsewhere || !isEqual(ticket.startsAt, newStart)) return { values, kind: 'session-moved' } as const;
  return { values, kind: ticket.isCancelled ? 'session-restored' : undefined } as const;
}

/** Brings one member's tickets, or everyone's, up to date with the feed, and tells those who have paid. */
export async function followSessions({ db, clock }: Context, memberId?: string) {
  const now = clock.now();
  const outdated = await selectOutdated(db, now)
    .where((eb) => eb.and({ memberId }))
    .execute();
  for (const { id } of outdated) {
    await db.transaction().execute(async (trx) => {
      // Read again under a lock, so that of two requests at once only one sends the notice.
      const ticket = await selectOutdated(trx, now)
        .where('tickets.id', '=', id)
        .forUpdate('tickets')
        .executeTakeFirst();
      if (!ticket) return;
      const { values, kind } = changeOf(ticket);
      await trx.updateTable('tickets').set(values).where('id', '=', id).execute();
      if (kind && ticket.status === 'paid')
        await notify(
          trx,
          { memberId: ticket.memberId, kind, targetType: 'ticket', targetId: id, subject: ticket.eventTitle },
          now,
        );
    });
  }
}

export const followAllSessions: TimedTask = { name: 'follow-sessions', everyMs: 0, run: followSessions };
