// Databases that are made once for a run. Each server of a test starts from a copy.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from '../platform/database/migrate';
import { openDatabase } from '../platform/database/open';
import { createPglite } from '../platform/database/pglite';
import { MIGRATIONS } from '../schema/migrations/all';

export async function migrateStorage(storage) {
  const { db, close } = await openDatabase(storage, console);
  await migrate(db, MIGRATIONS).finally(close);
}

/** Makes an empty and a migrated embedded database, and returns the way to remove them. Needs the built server. */
export default async function makeEmbeddedTemplates() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'city-guide-template-'));
  const [empty, migrated] = [join(DATA_DIR, 'empty'), join(DATA_DIR, 'database')];
  await createPglite(empty);
  await cp(empty, migrated, { recursive: true });
  await migrateStorage({ DATA_DIR });
  Object.assign(process.env, { TEST_EMPTY_TEMPLATE: empty, TEST_MIGRATED_TEMPLATE: migrated });
  return () => rm(DATA_DIR, { recursive: true });
}
