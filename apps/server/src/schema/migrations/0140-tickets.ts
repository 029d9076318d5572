/** A ticket copies its session's summary, since a later feed may drop the session. */
export default `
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
`;
