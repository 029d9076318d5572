export default `
    create table stored_values (name text primary key, value text not null);
    create table job_runs (name text primary key, started_at timestamptz not null);
    comment on table job_runs is 'derived';
    create table member_actions (
      member_id text not null references members on delete cascade,
      kind text not null,
      at timestamptz not null
    );
    create index on member_actions (member_id, kind, at);
  `;
