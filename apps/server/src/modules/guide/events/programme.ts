import { cityDay } from '@city-guide/contract/guide/city-time';
import type { EventKind } from '@city-guide/contract/guide/kinds';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../platform/context';
import { anyOf } from '../../../platform/database/bulk';
import { prepared } from '../../../platform/database/prepared';
import { notFound } from '../../../platform/problem';
import type { Db, Tables } from '../../../schema/tables';
import { commentCountColumn, ratingColumns } from '../posts/visibility';

const MAX_SESSIONS = 1000;

type Span = { start: Date; end?: Date };
type DayQuery = { date: string; category?: EventKind; limit: number; offset?: number };

const isRun = sql<boolean>`ends_at - starts_at >= interval '24 hours'`;

/** A session belongs to the day on which it starts. A run, such as an exhibition, counts for each of its days. */
const overlaps =
  ({ start, end }: Span) =>
  (eb: ExpressionBuilder<Tables, 'eventSessions'>) =>
    eb.and([
      eb('startsAt', '>=', start).or(eb('endsAt', '>', start).and(isRun)),
      ...(end ? [eb('startsAt', '<', end)] : []),
    ]);

const selectListings = (db: Db) =>
  db
    .selectFrom('events')
    .select(['id', 'title', 'category', 'posterUrl', 'venueId', ...ratingColumns('event', 'events.id')])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('organisations')
          .select(['id', 'name', 'address'])
          .whereRef('id', '=', 'events.venueId'),
      ).as('venue'),
    );

function sessionsOf(db: Db, eventIds: string[], span: Span) {
  return db
    .selectFrom('eventSessions')
    .select(['id', 'eventId', 'startsAt', 'endsAt', 'price', 'ticketUrl'])
    .where('eventId', '=', anyOf(eventIds))
    .where(overlaps(span))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(MAX_SESSIONS)
    .modifyEnd(prepared)
    .execute();
}

async function listingsOf(db: Db, page: { id: string }[], day: Span) {
  const ids = page.map((row) => row.id);
  if (ids.length === 0) return [];
  const [events, sessions] = await Promise.all([
    selectListings(db).where('id', '=', anyOf(ids)).modifyEnd(prepared).execute(),
    sessionsOf(db, ids, day),
  ]);
  return events
    .map((event) => ({ ...event, sessions: sessions.filter((session) => session.eventId === event.id) }))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** The events that have a session on a date, venue by venue, each with that day's sessions. */
export async function eventsOn({ db, settings }: Context, { date, category, limit, offset = 0 }: DayQuery) {
  const day = cityDay(date, settings.city.timeZone);
  const page = await db
    .selectFrom('events')
    .select('id')
    .where('id', 'in', db.selectFrom('eventSessions').select('eventId').where(overlaps(day)))
    .where((eb) => eb.and({ category }))
    .orderBy(sql`(select sort_name from organisations where id = events.venue_id)`)
    .orderBy('venueId')
    .orderBy('title')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .modifyEnd(prepared)
    .execute();
  return listingsOf(db, page, day);
}

/** A day's events by their next start. Those under way follow, and those that are over come last, latest first. */
export async function eventsAhead({ db, settings, clock }: Context, date: string, limit: number) {
  const day = cityDay(date, settings.city.timeZone);
  const now = clock.now();
  const page = await db
    .selectFrom('eventSessions')
    .select('eventId as id')
    .where(overlaps(day))
    .groupBy('eventId')
    .orderBy(sql`min(starts_at) filter (where starts_at > ${now})`)
    .orderBy(sql`max(coalesce(ends_at, starts_at))`, 'desc')
    .orderBy('eventId')
    .limit(limit)
    .modifyEnd(prepared)
    .execute();
  return listingsOf(db, page, day);
}

export async function findEvent({ db, settings }: Context, id: string, today: string) {
  const { start } = cityDay(today, settings.city.timeZone);
  const [event, sessions] = await Promise.all([
    selectListings(db)
      .select(['description', commentCountColumn('event', 'events.id')])
      .where('id', '=', id)
      .executeTakeFirst(),
    sessionsOf(db, [id], { start }),
  ]);
  if (!event) throw notFound('event');
  return { ...event, sessions };
}
