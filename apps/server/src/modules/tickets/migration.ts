import type { Ticket } from '@city-guide/contract/members/tickets';
import { sqlMigration } from '../../platform/database/migrate';

export type TicketRow = Omit<Ticket, 'startsAt' | 'createdAt' | 'isAwaited'> & {
  startsAt: Date;
  createdAt: Date;
  /** When the checkout was last opened. */
  openedAt: Date;
  isPretend: boolean;
};

/** A ticket copies its session's summary, since a later feed may drop the session. */
export const ticketsMigration = sqlMigration(`
  create table tickets (
    id text primary key,
    user_id text not null references members on delete cascade,
    order_ref text not null unique,
    status text not null,
    seats text,
    checkout_url text not null,
    is_pretend boolean not null,
    session_id text not null,
    event_id text not null,
    event_title text not null,
    venue_name text,
    venue_address text,
    starts_at timestamptz not null,
    price double precision,
    created_at timestamptz not null,
    opened_at timestamptz not null
  );
  create index on tickets (user_id, created_at);
  create unique index on tickets (user_id, session_id) where status = 'pending';
`);
