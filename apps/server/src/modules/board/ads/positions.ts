import { readStoredValue, writeStoredValue } from '../../../platform/stored-values';
import type { Db, Trx } from '../../../schema/tables';

export const lastPosition = async (db: Db) => Number((await readStoredValue(db, 'last-position')) ?? 0);

/** Reserves places at the top of the list, and returns the lowest of them. */
export async function takePositions(trx: Trx, count: number): Promise<number> {
  const last = await lastPosition(trx);
  await writeStoredValue(trx, 'last-position', String(last + count));
  return last + 1;
}
