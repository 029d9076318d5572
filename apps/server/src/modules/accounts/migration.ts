import { sqlMigration } from '../../platform/database/migrate';

export const accountsMigration = sqlMigration(`
  create table members (
    id text primary key,
    display_name text not null,
    is_employer boolean not null default false,
    is_moderator boolean not null default false,
    banned_at timestamptz,
    created_at timestamptz not null
  );
  create table blocks (
    member_id text not null references members on delete cascade,
    blocked_id text not null references members on delete cascade,
    primary key (member_id, blocked_id)
  );
  create table access_tokens (hash text primary key, member_id text not null references members on delete cascade);
`);
