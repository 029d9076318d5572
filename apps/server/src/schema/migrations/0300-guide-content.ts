const IMPORTED = `
  id text primary key,
  digest text not null,
  is_sample boolean not null,
  added_at timestamptz not null,
  changed_at timestamptz not null`;

// Sections are replaced one by one, so references between them are not foreign keys. A session is the
// exception: it means nothing without its event.
export default `
  create table place_categories (${IMPORTED}, name text not null, parent_id text, position integer not null);

  create table organisations (${IMPORTED},
    name text not null,
    sort_name text collate "C" not null,
    words tsvector not null,
    category_ids text[] not null,
    address text not null,
    lat float8 not null,
    lon float8 not null,
    x float8 not null,
    y float8 not null,
    z float8 not null,
    phones text[] not null,
    website text,
    image_url text,
    hours jsonb not null
  );
  create index on organisations (sort_name, id);
  create index on organisations (lat, lon) include (x, y, z, id);
  create index on organisations using gin (words) with (fastupdate = off);
  create index on organisations using gin (category_ids) with (fastupdate = off);

  create table events (${IMPORTED},
    title text not null,
    category text not null,
    description text not null,
    venue_id text not null,
    poster_url text
  );

  create table event_sessions (${IMPORTED},
    event_id text not null references events on delete cascade,
    starts_at timestamptz not null,
    ends_at timestamptz,
    price float8,
    ticket_url text
  );
  create index on event_sessions (event_id, starts_at);
  create index on event_sessions (starts_at);
  create index on event_sessions (ends_at) where ends_at is not null;

  create table promotions (${IMPORTED},
    organisation_id text not null,
    title text not null,
    description text not null,
    valid_from date not null,
    valid_to date not null
  );
  create index on promotions (valid_to, id);
  create index on promotions (organisation_id);

  create table leisure_collections (${IMPORTED},
    title text not null,
    organisation_ids text[] not null,
    position integer not null
  );

  create table emergency_numbers (${IMPORTED},
    service text not null,
    phone text not null,
    note text not null,
    "order" integer not null
  );

  create table photo_reports (${IMPORTED}, title text not null, event_date date, photo_urls text[] not null);
  create index on photo_reports (event_date desc nulls last, id);

  create table forecasts (${IMPORTED},
    temp_min float8 not null,
    temp_max float8 not null,
    condition text not null,
    hourly jsonb not null
  );

  create table ad_slots (${IMPORTED},
    placement text not null,
    title text,
    image_url text not null,
    target_url text not null
  );

  create table stories (${IMPORTED},
    title text not null,
    body text not null,
    url text,
    image_urls text[] not null,
    published_at timestamptz,
    ranked_at timestamptz,
    listed_at timestamptz not null generated always as (coalesce(ranked_at, added_at)) stored
  );
  create index on stories (listed_at desc, id);

  create table feed_imports (
    kind text primary key,
    source text not null,
    finished_at timestamptz not null,
    imported integer not null,
    skipped json not null,
    skipped_count integer not null,
    failure text
  );
`;
