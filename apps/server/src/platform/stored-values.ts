import type { Db } from '../schema/tables';

export async function readStoredValue(db: Db, name: string): Promise<string | undefined> {
  const row = await db.selectFrom('storedValues').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

export async function writeStoredValue(db: Db, name: string, value: string) {
  await db
    .insertInto('storedValues')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** The value that the first process to ask stored, such as a generated secret. */
export async function storeValueOnce(db: Db, name: string, candidate: string): Promise<string> {
  const { value } = await db
    .insertInto('storedValues')
    .values({ name, value: candidate })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
