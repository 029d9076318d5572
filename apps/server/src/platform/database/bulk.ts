import { sql } from 'kysely';
import type { Db } from '../../schema/tables';

/**
 * Inserts any number of rows with one parameter. `json` is an array of objects keyed by the SQL column names.
 * Name the `columns` where the table also has generated ones.
 */
export function insertJson(db: Db, table: string, json: string, columns?: string[]) {
  const names = columns && sql.join(columns.map((column) => sql.id(column)));
  return sql`
    insert into ${sql.id(table)} ${names ? sql`(${names})` : sql``} overriding system value
    select ${names ?? sql`*`} from json_populate_recordset(null::${sql.id(table)}, ${json}::json)
  `.execute(db);
}

/** The right-hand side of `id = …` for a list, which may be empty. The statement is the same at any length. */
export const anyOf = (ids: string[]) => sql<string>`any(${ids})`;
