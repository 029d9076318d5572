import type { AdIndex } from './ad-index';
import type { AdSet } from './postings';

/** A list runs from the highest key down, and newest first within a key. */
export type Rank = { key: number; position: number };

const isAhead = (a: Rank, key: number, position: number) =>
  a.key > key || (a.key === key && a.position > position);

type Order = { keyOf?: (slot: number) => number; after?: Rank };

/** The first ads of a set. Without `keyOf`, the newest. */
export function firstOf(index: AdIndex, { words }: AdSet, count: number, { keyOf, after }: Order = {}) {
  const positions = index.numbers('position');
  const best: (Rank & { slot: number })[] = [];
  let last: Rank | undefined;
  for (let at = words.length - 1; at >= 0; at--) {
    for (let bits = (words[at] ?? 0) | 0; bits !== 0;) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      const slot = at * 32 + bit;
      if (last && !keyOf && last.position > (index.topPositions[slot] ?? 0)) return best;
      const [key, position] = [keyOf ? keyOf(slot) : 0, positions.at(slot)];
      if ((last && isAhead(last, key, position)) || (after && !isAhead(after, key, position))) continue;
      best.splice(best.findLastIndex((other) => isAhead(other, key, position)) + 1, 0, {
        key,
        position,
        slot,
      });
      if (best.length > count) best.pop();
      last = best[count - 1];
    }
  }
  return best;
}
