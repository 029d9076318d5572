import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { HOUR } from '@city-guide/contract/common/durations';
import { LRUCache } from 'lru-cache';

/** Past this many remembered ads, the readers who have been away longest are forgotten. */
const MOST_REMEMBERED = 500_000;
const READER_WEIGHT = 5;

/** Counts, in this process's memory, the different ads whose phone each reader gets in the hour from their first. */
export function createPhoneLimit() {
  const readers = new LRUCache<string, { since: number; adIds: Set<string> }>({
    maxSize: MOST_REMEMBERED,
    sizeCalculation: ({ adIds }) => READER_WEIGHT + adIds.size,
  });

  return function mayHavePhone(reader: string, adId: string, now: Date): boolean {
    const known = readers.get(reader);
    const isCurrent = known && Math.abs(now.getTime() - known.since) < HOUR;
    const { since, adIds } = isCurrent ? known : { since: now.getTime(), adIds: new Set<string>() };
    if (adIds.has(adId)) return true;
    if (adIds.size >= BOARD_LIMITS.phonesPerHour) return false;
    readers.set(reader, { since, adIds: adIds.add(adId) });
    return true;
  };
}
