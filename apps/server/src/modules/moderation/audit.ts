import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';

export async function recordAction(db: Db, entry: Omit<Insertable<Tables['auditTrail']>, 'id'>) {
  await db
    .insertInto('auditTrail')
    .values({ id: newId(), ...entry })
    .execute();
}
