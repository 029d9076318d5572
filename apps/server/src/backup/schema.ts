import { sql } from 'kysely';
import type { Db } from '../schema/tables';

export type StoredTable = { name: string; columns: string[]; counters: string[] };

/** The tables that hold data of their own, with their writable columns and those fed by a sequence. */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await sql<StoredTable>`
    select relname as name,
      json_agg(attname order by attnum) as columns,
      coalesce(json_agg(attname) filter (where pg_get_serial_sequence(quote_ident(relname), attname) is not null), '[]') as counters
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname not like 'kysely%'
      and obj_description(pg_class.oid, 'pg_class') is distinct from 'derived'
    group by relname order by relname
  `.execute(db);
  return rows;
}

export async function foreignKeys(db: Db) {
  const { rows } = await sql<{ table: string; name: string; definition: string }>`
    select conrelid::regclass::text as table, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  `.execute(db);
  return rows;
}

/** Whether a server has ever started on this database. */
export async function isInUse(db: Db): Promise<boolean> {
  const tables = await storedTables(db);
  if (!tables.some((table) => table.name === 'stored_values')) return false;
  return (await db.selectFrom('storedValues').select('name').limit(1).executeTakeFirst()) !== undefined;
}
