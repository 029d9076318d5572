import { sql } from 'kysely';
import type { Db } from './tables';

/** Inserts any number of rows with one parameter. `json` is an array of objects keyed by the SQL column names. */
export const insertJson = (db: Db, table: string, json: string) =>
  sql`
    insert into ${sql.id(table)} overriding system value
    select * from json_populate_recordset(null::${sql.id(table)}, ${json}::json)
  `.execute(db);
