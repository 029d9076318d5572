export default `
  create table listings (
    position bigint primary key,
    first_position bigint not null,
    expires_at timestamptz not null,
    price bigint not null,
    cheapness bigint not null,
    freshness bigint not null,
    year integer not null,
    cell integer not null,
    has_photos boolean not null,
    kind text collate "C" not null,
    make text collate "C" not null,
    category text collate "C" not null,
    seller_id text not null,
    ad_id text collate "C" not null unique references ads on delete cascade,
    tags text[] collate "C" not null,
    numbers jsonb not null,
    bands smallint[] not null,
    terms tsvector not null
  );
  create index on listings (category, position);
  create index on listings (kind, position);
  create index on listings (make, position) where make <> '';
  create index on listings (price, position) include (kind, make);
  create index on listings (category, price, position);
  create index on listings (kind, price, position)
    include (expires_at, cheapness, freshness, year, cell, has_photos, make, seller_id, tags, numbers);
  create index on listings (cheapness, position);
  create index on listings (category, cheapness, position);
  create index on listings (kind, cheapness, position) include (expires_at, freshness, year);
  create index on listings (year, position)
    include (expires_at, price, cheapness, freshness, cell, kind, make, seller_id);
  create index on listings (kind, year, position);
  create index on listings (freshness, position);
  create index on listings (kind, freshness, position);
  create index on listings (expires_at);
  create index on listings (seller_id);
  create index listing_terms on listings using gin (terms);

  alter table listings alter numbers set statistics 0, alter bands set statistics 0;

  create table listing_cards (position bigint primary key references listings on delete cascade, card text not null);

  create table listing_counts (
    axis text collate "C",
    band smallint,
    kind text collate "C",
    value text collate "C",
    ads integer not null,
    primary key (axis, band, kind, value)
  ) with (fillfactor = 80);

  create table listing_words (word text collate "C" primary key, ads integer not null) with (fillfactor = 80);
  create index on listing_words (reverse(word));

  create table listing_spellings (tag text collate "C" primary key, label text not null);
  -- A number for each pair of kind and make, which is much faster to count by.
  create table listing_cells (
    cell integer generated always as identity primary key,
    kind text collate "C" not null,
    make text collate "C" not null,
    unique (kind, make)
  );
  create table listing_signature (signature text not null);

  -- Triggers keep the two tallies right whatever removes a listing, a deleted account's cascade included.
  create function tally_listings() returns trigger language plpgsql as $$
  declare
    step integer := case tg_op when 'INSERT' then 1 else -1 end;
    spent_counts tid[];
    spent_words tid[];
  begin
    with tallied as (
      insert into listing_counts as counts
      select axis, band, kind, value, step * count(*)
      from changed, unnest(bands) as band,
        lateral (select 'make', make union all select 'tag', unnest(tags)) as facet (axis, value)
      group by 1, 2, 3, 4
      on conflict (axis, band, kind, value) do update set ads = counts.ads + excluded.ads
      returning ctid, ads
    )
    select array_agg(ctid) filter (where ads = 0) into spent_counts from tallied;

    -- The empty word counts all listings. Title terms and joined words are left out.
    with tallied as (
      insert into listing_words as words
      select word, step * count(*)
      from changed, unnest(tsvector_to_array(terms) || ''::text) as word
      where left(word, 1) not in ('^', '+')
      group by 1
      on conflict (word) do update set ads = words.ads + excluded.ads
      returning ctid, ads
    )
    select array_agg(ctid) filter (where ads = 0) into spent_words from tallied;

    delete from listing_counts where ctid = any (spent_counts);
    delete from listing_words where ctid = any (spent_words);
    return null;
  end $$;
  create trigger tally_added after insert on listings referencing new table as changed
    for each statement execute function tally_listings();
  create trigger tally_removed after delete on listings referencing old table as changed
    for each statement execute function tally_listings();

  comment on table listings is 'derived';
  comment on table listing_cards is 'derived';
  comment on table listing_counts is 'derived';
  comment on table listing_words is 'derived';
  comment on table listing_spellings is 'derived';
  comment on table listing_cells is 'derived';
  comment on table listing_signature is 'derived';
`;
