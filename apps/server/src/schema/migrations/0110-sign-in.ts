/** The tables of better-auth and its OAuth provider, as far as this server's one flow uses them. */
export default `
  create table credentials (
    id text primary key,
    user_id text not null references members on delete cascade,
    account_id text not null,
    provider_id text not null,
    password text,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on credentials (user_id);
  create table sign_in_sessions (
    id text primary key,
    user_id text not null references members on delete cascade,
    token text not null unique,
    ip_address text,
    user_agent text,
    expires_at timestamptz not null,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on sign_in_sessions (user_id);
  create table one_time_codes (
    id text primary key,
    identifier text not null,
    value text not null,
    expires_at timestamptz not null,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on one_time_codes (identifier);

  -- Stays empty: the provider only looks here when a code is used twice.
  create table oauth_refresh_token (id text primary key, authorization_code_id text);
  create table oauth_client (
    id text primary key,
    client_id text not null unique,
    token_endpoint_auth_method text not null,
    application_type text not null,
    skip_consent boolean not null
  );
  insert into oauth_client values ('app', 'city-guide-app', 'none', 'native', true);

  create table attempts (key text primary key, count integer not null, ends_at timestamptz not null);
`;
