import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { shifted } from '../../../platform/clock';
import type { ContentTable } from '../../../schema/guide';
import type { Db } from '../../../schema/tables';

/** Rows a statement. The embedded database has one connection, and requests get it between statements. */
const BATCH_SIZE = 100;

export type PlacedRow = { row: { id: string }; position: number };
export type Stamp = { isSample: boolean; at: Date };

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, n) =>
    items.slice(n * BATCH_SIZE, (n + 1) * BATCH_SIZE),
  );
}

export async function storedIds(db: Db, table: ContentTable): Promise<Set<string>> {
  const rows = await db.selectFrom(table).select('id').execute();
  return new Set(rows.map((row) => row.id));
}

/** Adds or replaces rows, and leaves untouched those that have not changed. */
export async function writeRows(db: Db, table: ContentTable, rows: PlacedRow[], { isSample, at }: Stamp) {
  const records = rows.map(({ row, position }) => {
    // Undated stories are listed by this time, so it keeps the order of the feed.
    const addedAt = shifted(at, -position);
    const digest = createHash('sha256')
      .update(JSON.stringify([row, isSample]))
      .digest('base64url')
      .slice(0, 22);
    const fields = Object.entries({ ...row, digest, isSample, addedAt, changedAt: at });
    return Object.fromEntries(fields.map(([name, value]) => [snakeCase(name), value]));
  });
  const [first] = records;
  if (!first) return;
  const columns = Object.keys(first);
  const list = sql.join(columns.map((column) => sql.ref(column)));
  const updates = columns
    .filter((column) => column !== 'added_at')
    .map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  await sql`
    insert into ${sql.table(table)} as stored (${list})
    select ${list} from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}) as fresh
    where fresh.digest is distinct from (select digest from ${sql.table(table)} where id = fresh.id)
    on conflict (id) do update set ${sql.join(updates)}
  `.execute(db);
}

export async function removeRowsExcept(db: Db, table: ContentTable, keptIds: Set<string>) {
  const staleIds = [...(await storedIds(db, table))].filter((id) => !keptIds.has(id));
  for (const ids of inBatches(staleIds)) await db.deleteFrom(table).where('id', 'in', ids).execute();
}
