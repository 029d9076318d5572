import { sql } from 'kysely';
import { basename, dirname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { pack } from 'tar-stream';
import { photoKeys } from '../modules/board/photos/addresses';
import { holdingPhotos } from '../modules/board/photos/removal';
import type { Context } from '../platform/context';
import { removePartials, writeDurably } from '../platform/durable-files';
import { OperatorError } from '../platform/problem';
import type { Db } from '../schema/tables';
import { MANIFEST_ENTRY, photoEntry, tableEntry, type Manifest } from './archive';
import { isInUse, storedTables } from './schema';

const ROWS_PER_BATCH = 500;

type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

/** Writes every table as of one moment, and returns the photos of that moment. */
function addTables(db: Db, add: AddEntry) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const applied = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(
        trx,
      );
      const manifest: Manifest = {
        format: 1,
        createdAt: new Date().toISOString(),
        migrations: applied.rows.map(({ name }) => name),
      };
      await add(MANIFEST_ENTRY, JSON.stringify(manifest));

      for (const { name, columns } of await storedTables(trx)) {
        const select = sql`select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}`;
        await sql`declare rows no scroll cursor for select row_to_json(each)::text as json from (${select}) each`.execute(
          trx,
        );
        for (let batch = 1; ; batch++) {
          const { rows } = await sql<{ json: string }>`fetch ${sql.lit(ROWS_PER_BATCH)} from rows`.execute(
            trx,
          );
          if (rows.length === 0) break;
          await add(tableEntry(name, batch), `[${rows.map((row) => row.json).join(',\n')}]`);
        }
        await sql`close rows`.execute(trx);
      }
      return trx
        .selectFrom('photos')
        .select(['id', 'wasAttached'])
        .where('memberId', 'is not', null)
        .execute();
    });
}

async function addEverything({ db, photos }: Context, add: AddEntry): Promise<string> {
  const rows = await addTables(db, add);
  const missing: string[] = [];
  for (const { id, wasAttached } of rows) {
    for (const key of Object.values(photoKeys(id))) {
      const bytes = await photos.get(key);
      if (bytes) await add(photoEntry(key), bytes);
      // An upload that was never finished has a row and no files.
      else if (wasAttached) missing.push(key);
    }
  }
  const gaps =
    missing.length > 0
      ? ` The photo store lacks ${missing.length} files that ads use, such as ${missing[0]}.`
      : '';
  return `Backed up the database and ${rows.length} photos.${gaps}`;
}

/** Writes the database and the photos to one file, which appears only once it is whole. */
export async function backUp(context: Context, file: string): Promise<string> {
  if (!(await isInUse(context.db)))
    throw new OperatorError('There is no city here to back up. Check DATA_DIR and DATABASE_URL.');
  await removePartials(dirname(file), { before: Date.now(), prefix: `${basename(file)}.` });
  const archive = pack();
  const add: AddEntry = (name, content) =>
    new Promise((resolve, reject) =>
      archive.entry({ name }, content, (error) => (error ? reject(error) : resolve())).on('error', reject),
    );

  const filling = holdingPhotos(context.db, () => addEverything(context, add));
  filling.then(
    () => archive.finalize(),
    (error: Error) => archive.destroy(error),
  );
  const writing = pipeline(Readable.from(archive), createGzip({ level: 1 }), (bytes) =>
    writeDurably(file, bytes),
  );
  await writing.catch((error: Error) => archive.destroy(error));
  const [summary] = await Promise.all([filling, writing]);
  return `${summary} The backup is ${file}`;
}
