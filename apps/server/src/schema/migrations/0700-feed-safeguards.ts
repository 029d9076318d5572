export default `
  alter table stories add is_hidden boolean not null default false, add stated_at timestamptz;
  create index on stories (md5(url || title));

  create table held_feed_parts (position integer primary key, bytes bytea not null);

  alter table feed_imports
    add dropped json not null default '[]',
    add dropped_count integer not null default 0;
`;
