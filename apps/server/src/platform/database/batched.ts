import DataLoader from 'dataloader';
import type { Db } from '../../schema/tables';

/**
 * Turns a query for many keys into a look-up of one, so that requests that arrive together share a round trip.
 * Nothing is cached: every look-up is answered by a query that starts after it.
 */
export function batched<Key, Value>(query: (db: Db, keys: readonly Key[]) => Promise<Value[]>) {
  const loaders = new WeakMap<Db, DataLoader<Key, Value>>();
  return (db: Db, key: Key): Promise<Value> => {
    const options = { cache: false, maxBatchSize: 16, batchScheduleFn: setImmediate };
    const loader = loaders.get(db) ?? new DataLoader((keys: readonly Key[]) => query(db, keys), options);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
