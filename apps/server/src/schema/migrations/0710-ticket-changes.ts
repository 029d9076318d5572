export default `
  alter table tickets
    add moved_from timestamptz,
    add is_cancelled boolean not null default false,
    add is_removed boolean not null default false;
  create index on tickets (starts_at);
`;
