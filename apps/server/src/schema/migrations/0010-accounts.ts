export default `
  create table members (
    id text primary key,
    display_name text not null,
    email text unique,
    email_verified boolean not null default false,
    avatar_url text,
    is_employer boolean not null default false,
    is_moderator boolean not null default false,
    banned_at timestamptz,
    ban_reason text,
    created_at timestamptz not null,
    updated_at timestamptz not null default now()
  );
  create index on members (created_at, id);
  create index on members (id) where banned_at is not null;
  create table blocks (
    member_id text not null references members on delete cascade,
    blocked_id text not null references members on delete cascade,
    created_at timestamptz not null default now(),
    primary key (member_id, blocked_id)
  );
  create index on blocks (blocked_id);

  -- The columns after expires_at are written by the OAuth provider alone.
  create table access_tokens (
    id text primary key,
    hash text not null unique,
    member_id text not null references members on delete cascade,
    expires_at timestamptz not null,
    revoked timestamptz,
    created_at timestamptz,
    client_id text,
    session_id text,
    reference_id text,
    authorization_code_id text,
    refresh_id text,
    scopes text,
    resources text,
    requested_user_info_claims text,
    confirmation jsonb
  );
  create index on access_tokens (member_id);
  create index on access_tokens (authorization_code_id);
`;
