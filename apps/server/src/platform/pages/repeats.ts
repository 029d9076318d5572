import { SECOND } from '@city-guide/contract/common/durations';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { Problem } from '../problem';

/** Whether each of the latest forms succeeded. */
const outcomes = new LRUCache<string, Promise<boolean>>({ max: 1000, ttl: 10 * SECOND, ttlAutopurge: true });

/**
 * For a form that works once. A double tap sends it twice, and the browser shows only the second answer. So where
 * `work` is refused just after the very same form succeeded, `onRepeat` answers instead.
 */
export function forgivingRepeats<Result>(
  { ip, host, url, body }: FastifyRequest,
  work: () => Promise<Result>,
  onRepeat: () => Result | Promise<Result>,
): Promise<Result> {
  const key = hash('sha256', JSON.stringify([ip, host, url, body]));
  const result = (outcomes.get(key) ?? Promise.resolve(false)).then((isRepeat) =>
    work().catch((error) => (isRepeat && error instanceof Problem ? onRepeat() : Promise.reject(error))),
  );
  outcomes.set(
    key,
    result.then(
      () => true,
      () => false,
    ),
    { noUpdateTTL: true },
  );
  return result;
}
