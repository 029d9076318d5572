import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../../../platform/context';
import { BATCH, changesFrom, lastChange, listedAmong } from './change-log';
import { indexListedAds } from './loading';
import type { AdIndex } from '../memory/ad-index';

const TOLERATED_SPENT_SLOTS = 10_000;

/** An index, and the last entry of the log that it has taken in. */
type Copy = { index: AdIndex; seen: number };

/** Keeps this process's index in step with the database. */
class Follower {
  private copy?: Copy;
  private isCompacting = false;
  /** The database's version when the last look at the log began. */
  private version?: number;
  private running: Promise<unknown> = Promise.resolve();
  private waiting?: Promise<AdIndex>;

  constructor(private readonly context: Context) {}

  /** Requests share a look at the log, but only one that starts after they have arrived. */
  current(): Promise<AdIndex> {
    return (this.waiting ??= this.lookNext());
  }

  private async lookNext() {
    await Promise.allSettled([this.running]);
    await setImmediate();
    this.waiting = undefined;
    const look = this.catchUp();
    this.running = look;
    return look;
  }

  private async catchUp(): Promise<AdIndex> {
    const { db, dbVersion } = this.context;
    const version = dbVersion();
    const copy = (this.copy ??= await this.load());
    if (version === this.version) return copy.index;
    const changes = await changesFrom(db, copy.seen);
    if (changes[0]?.number !== copy.seen) this.copy = undefined;
    else if (changes.length > 1) await this.apply(copy, changes.slice(1));
    if (this.copy !== copy || changes.length === BATCH) return this.catchUp();
    this.version = version;
    if (copy.index.slots.spent > copy.index.slots.inUse + TOLERATED_SPENT_SLOTS) void this.compact();
    return copy.index;
  }

  private async apply(copy: Copy, changes: { number: number; adId: string }[]) {
    const ids = changes.map(({ adId }) => adId);
    const ads = await listedAmong(this.context.db, ids);
    for (const id of ids) copy.index.remove(id);
    copy.index.add(ads);
    copy.seen = changes.at(-1)?.number ?? copy.seen;
  }

  /** What changes while the ads are read is in the log after `seen`, and is read again. */
  private async load(): Promise<Copy> {
    const seen = await lastChange(this.context.db);
    return { seen, index: await indexListedAds(this.context) };
  }

  /** The old index goes on answering until the new one is loaded. */
  private async compact() {
    if (this.isCompacting) return;
    this.isCompacting = true;
    try {
      this.copy = await this.load();
      this.version = undefined;
    } catch (err) {
      this.context.log.warn({ err }, 'The search index could not be compacted');
    }
    this.isCompacting = false;
  }
}

const followers = new WeakMap<Context['db'], Follower>();

/** The index, with every write that was acknowledged before this call. Never call it inside a transaction. */
export function currentIndex(context: Context) {
  const follower = followers.get(context.db) ?? new Follower(context);
  followers.set(context.db, follower);
  return follower.current();
}

/** So that the first buyer does not wait for it. */
export async function loadIndex(context: Context) {
  await currentIndex(context);
}
