import { sql } from 'kysely';
import type { Trx } from '../schema/tables';
import type { Context } from './context';
import { vectorRules } from './language/text-vector';
import { readStoredValue, writeStoredValue } from './stored-values';

type Renewal = { table: string; column: string; rows: { id: string; vector: string }[] };

/** Text vectors are made for one language, so a change of it or of their rules makes them anew. */
export async function renewVectors(
  { db, language }: Context,
  name: string,
  make: (trx: Trx) => Promise<Renewal[]>,
) {
  if ((await readStoredValue(db, name)) === vectorRules(language)) return;
  await db.transaction().execute(async (trx) => {
    for (const { table, column, rows } of await make(trx)) {
      await sql`
        update ${sql.id(table)} as old set ${sql.id(column)} = made.vector
        from json_to_recordset(${JSON.stringify(rows)}::json) as made (id text, vector tsvector)
        where old.id = made.id`.execute(trx);
    }
    await writeStoredValue(trx, name, vectorRules(language));
  });
}
