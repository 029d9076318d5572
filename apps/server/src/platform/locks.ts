import { sql } from 'kysely';
import type { Db, Trx } from '../schema/tables';
import type { Context } from './context';

type Lock = 'start' | 'import' | 'posts';

/** Runs `work` in a transaction once no other process holds the lock, however long that takes. */
function holding<Result>(db: Db, lock: Lock, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`
      set local statement_timeout = 0;
      select pg_advisory_xact_lock(hashtext(${sql.lit(lock)}));
      set local statement_timeout to default`.execute(trx);
    return work(trx);
  });
}

const queues = new WeakMap<Db, Partial<Record<Lock, Promise<unknown>>>>();

/** Runs long work of one kind one after another, in this process and across processes. */
export function inTurn<Result>(
  { db, settings }: Context,
  lock: Exclude<Lock, 'posts'>,
  work: () => Promise<Result>,
): Promise<Result> {
  // The transaction only holds the lock; the work runs on other connections. The embedded database has no
  // other connection, and no other process either.
  const run = () => (settings.DATABASE_URL ? holding(db, lock, work) : work());
  const turn = Promise.allSettled([queues.get(db)?.[lock]]).then(run);
  queues.set(db, { ...queues.get(db), [lock]: turn });
  return turn;
}

/**
 * The transaction for every write to ads, every verdict, and every ban or deletion of an author. Writers take
 * turns, in all processes: that makes the limits atomic, keeps shared rows free of deadlocks, and lets positions
 * appear in order. Readers never wait.
 */
export const changePosts = <Result>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  change: (trx: Trx, now: Date) => Promise<Result>,
) => holding(db, 'posts', (trx) => change(trx, clock.now()));

/** Makes one member's transactions take turns, so that checking a limit and adding to it are one step. */
export const holdMember = (trx: Trx, memberId: string) =>
  trx.selectFrom('members').select('id').where('id', '=', memberId).forNoKeyUpdate().execute();
