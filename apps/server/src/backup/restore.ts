import { sql } from 'kysely';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar-stream';
import { PHOTO_KEY } from '../modules/board/photos/addresses';
import type { Context } from '../platform/context';
import { insertJson } from '../platform/database/bulk';
import { migrate } from '../platform/database/migrate';
import { OperatorError } from '../platform/problem';
import { showProgress } from '../platform/progress';
import { MIGRATIONS } from '../schema/migrations/all';
import type { Trx } from '../schema/tables';
import { MANIFEST_ENTRY, manifestSchema, parseEntry } from './archive';
import { foreignKeys, isInUse, storedTables } from './schema';

type Entries = AsyncGenerator<{ name: string; content: Buffer }, void>;

async function* entriesOf(file: string): Entries {
  const archive = extract();
  // An error in any stage ends the loop below with that error.
  pipeline(createReadStream(file), createGunzip(), archive, () => {});
  try {
    for await (const entry of archive) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup: ${(error as Error).message}`);
  }
}

async function migrationsOf(entries: Entries) {
  const { value: first } = await entries.next();
  if (first?.name !== MANIFEST_ENTRY) throw new OperatorError('This file is not a City Guide backup.');
  const names = manifestSchema.safeParse(JSON.parse(first.content.toString())).data?.migrations;
  if (!names?.every((name) => Object.hasOwn(MIGRATIONS, name))) {
    throw new OperatorError('This backup is from a later release. Install that release or a newer one.');
  }
  return Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => names.includes(name)));
}

/** Foreign keys are set aside so that tables load in any order. Adding them back checks every row. */
async function load({ photos }: Context, trx: Trx, entries: Entries) {
  const [tables, keys] = [await storedTables(trx), await foreignKeys(trx)];
  await sql`set local statement_timeout = 0`.execute(trx);
  for (const key of keys)
    await sql`alter table ${sql.raw(key.table)} drop constraint ${sql.id(key.name)}`.execute(trx);
  await sql`truncate ${sql.join(tables.map((table) => sql.id(table.name)))}`.execute(trx);

  const progress = showProgress();
  for await (const { name, content } of entries) {
    progress(`Restoring ${name}`);
    const { table, photoKey } = parseEntry(name);
    const target = tables.find((each) => each.name === table);
    if (target) await insertJson(trx, target.name, content.toString(), target.columns);
    else if (photoKey && PHOTO_KEY.test(photoKey)) await photos.put(photoKey, content);
    else throw new OperatorError(`This backup holds something unknown: ${name}`);
  }

  for (const key of keys) {
    await sql`alter table ${sql.raw(key.table)} add constraint ${sql.id(key.name)} ${sql.raw(key.definition)}`.execute(
      trx,
    );
  }
  for (const { name, counters } of tables) {
    for (const column of counters) {
      await sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.id(column)})) from ${sql.id(name)}`.execute(
        trx,
      );
    }
  }
}

/** Restores onto either engine. The database must be unused, and stays so if the restore fails. */
export async function restore(context: Context, file: string): Promise<string> {
  const { db } = context;
  if (await isInUse(db)) {
    throw new OperatorError(
      'This database is in use. Restore into a new DATA_DIR, or an empty database at DATABASE_URL.',
    );
  }
  const entries = entriesOf(file);
  await migrate(db, await migrationsOf(entries));
  await db.transaction().execute((trx) => load(context, trx, entries));
  await migrate(db, MIGRATIONS);
  await sql`analyze`.execute(db);
  return `Restored ${file}`;
}
