export default `
  create table reports (
    target_type text not null,
    target_id text not null,
    reporter_id text not null references members on delete cascade,
    author_id text not null references members on delete cascade,
    reason text not null,
    note text,
    created_at timestamptz not null,
    closed_at timestamptz,
    primary key (target_type, target_id, reporter_id)
  );
  create index on reports (target_type, target_id) where closed_at is null;
  create index on reports (reporter_id);
  create index on reports (author_id);

  -- A record outlives the accounts that it names.
  create table audit_trail (
    id text primary key,
    at timestamptz not null,
    action text not null,
    moderator_id text references members on delete set null,
    member_id text references members on delete set null,
    target_type text,
    target_id text,
    subject text,
    detail text
  );
  create index on audit_trail (at, id);
  create index on audit_trail (moderator_id);
  create index on audit_trail (member_id, at);
`;
