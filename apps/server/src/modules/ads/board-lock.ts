import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db, Trx } from '../../platform/database/tables';
import { readStoredValue, writeStoredValue } from '../../platform/stored-values';

/**
 * The transaction for every write to ads. Writers take turns, in all processes: that makes the limits atomic,
 * keeps the shared counters free of deadlocks, and lets positions appear in order. Readers never wait.
 */
export function changeBoard<Result>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  change: (trx: Trx, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('board'))`.execute(trx);
    return change(trx, clock.now());
  });
}

export const lastPosition = async (db: Db) => Number((await readStoredValue(db, 'last-position')) ?? 0);

/** Reserves places at the top of the list, and returns the lowest of them. */
export async function takePositions(trx: Trx, count: number): Promise<number> {
  const last = await lastPosition(trx);
  await writeStoredValue(trx, 'last-position', String(last + count));
  return last + 1;
}
