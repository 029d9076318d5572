import { sql, type Expression } from 'kysely';
import type { Context } from '../../../platform/context';
import { anyOf } from '../../../platform/database/bulk';
import { tidyIfBehind } from '../../../platform/database/upkeep';
import type { ContentTable } from '../../../schema/guide';
import type { Db } from '../../../schema/tables';
import type { ReadyRecord } from './reading/prepare';

// Every statement here is short. The embedded database has one connection, and requests get it between statements.
const BATCH_SIZE = 100;
const IDS_AT_ONCE = 1000;

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, n) =>
    items.slice(n * BATCH_SIZE, (n + 1) * BATCH_SIZE),
  );
}

/** Every row's id, with one fact about it. */
export async function storedFacts<Fact>(db: Db, table: ContentTable, fact: Expression<Fact>) {
  const found: { id: string; fact: Fact }[] = [];
  for (;;) {
    const { rows } = await sql<{ id: string; fact: Fact }>`
      select id, ${fact} as fact from ${sql.table(table)}
      where id > ${found.at(-1)?.id ?? ''} order by id limit ${IDS_AT_ONCE}`.execute(db);
    found.push(...rows);
    if (rows.length < IDS_AT_ONCE) return found;
  }
}

export async function existingAmong(db: Db, table: ContentTable, ids: string[]): Promise<Set<string>> {
  const rows = await db.selectFrom(table).select('id').where('id', '=', anyOf(ids)).execute();
  return new Set(rows.map((row) => row.id));
}

/** Records as a relation: `given.id`, and their other columns under `fresh`. */
export const asRows = (table: ContentTable, records: ReadyRecord[]) => sql`
  rows from (
    unnest(${records.map(({ id }) => id)}::text[]),
    jsonb_array_elements(${`[${records.map(({ columns }) => columns).join()}]`}::jsonb)
  ) as given (id, fields)
  cross join jsonb_populate_record(null::${sql.table(table)}, given.fields) as fresh`;

/** Adds or replaces rows, and leaves untouched those that have not changed. */
export async function writeRows(context: Context, table: ContentTable, records: ReadyRecord[]) {
  const [first] = records;
  if (!first) return;
  const columns = Object.keys(JSON.parse(first.columns));
  const list = sql.join(columns.map((column) => sql.ref(column)));
  const updates = columns
    .filter((column) => column !== 'added_at')
    .map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  await sql`
    insert into ${sql.table(table)} as stored (id, ${list})
    select given.id, ${list} from ${asRows(table, records)}
    where fresh.digest is distinct from (select digest from ${sql.table(table)} where id = given.id)
    on conflict (id) do update set ${sql.join(updates)}
  `.execute(context.db);
  await tidyIfBehind(context);
}

export async function removeRows(context: Context, table: ContentTable, ids: string[]) {
  const { db } = context;
  // Left to the foreign key, one statement might remove every session.
  if (table === 'events' && ids.length > 0) {
    const events = new Set(ids);
    const sessions = await storedFacts(db, 'eventSessions', sql<string>`event_id`);
    await removeRows(
      context,
      'eventSessions',
      sessions.flatMap(({ id, fact }) => (events.has(fact) ? id : [])),
    );
  }
  for (const batch of inBatches(ids)) {
    await db.deleteFrom(table).where('id', '=', anyOf(batch)).execute();
    await tidyIfBehind(context);
  }
}
