import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../problem';
import type { Db } from './tables';

/** A migration written as SQL, which may hold several statements. */
export const sqlMigration = (script: string): Migration => ({
  up: async (db) => void (await sql.raw(`set local statement_timeout = 0; ${script}`).execute(db)),
});

export const platformMigrations = {
  '0020-platform': sqlMigration(`
    create table stored_values (name text primary key, value text not null);
    create table job_runs (name text primary key, started_at timestamptz not null);
    comment on table job_runs is 'derived';
    create table member_actions (
      member_id text not null references members on delete cascade,
      kind text not null,
      at timestamptz not null
    );
    create index on member_actions (member_id, kind, at);
  `),
};

/** Runs in one transaction under a lock, so several processes may start at once. */
export async function migrate(db: Db, migrations: Record<string, Migration>) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error instanceof Error && error.message.includes('is missing')) {
    throw new OperatorError(
      'This database was written by a later release. Install that release or a newer one.',
    );
  }
  if (error) throw error;
}
