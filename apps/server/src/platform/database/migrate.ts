import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../../schema/tables';
import { OperatorError } from '../problem';

/** A migration written as SQL, which may hold several statements. */
const sqlMigration = (script: string): Migration => ({
  up: async (db) => void (await sql.raw(`set local statement_timeout = 0; ${script}`).execute(db)),
});

/** Runs in one transaction under a lock, so several processes may start at once. */
export async function migrate(db: Db, scripts: Record<string, string>) {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [name, sqlMigration(script)]),
  );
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
