import type { NumberColumn } from './number-column';
import type { AdSet } from './postings';

/** A list runs from the highest key down, and newest first within a key. */
type Rank = { key: number; position: number };
type Ranked = Rank & { slot: number };

type Positions = { numbers(name: 'position'): NumberColumn; topPositions: number[] };
type Order = { keyOf?: (slot: number) => number; after?: Rank };

const isAhead = (a: Rank, key: number, position: number) =>
  a.key > key || (a.key === key && a.position > position);

/** Puts an ad in its place among the best so far, of which `count` are kept. */
function insert(best: Ranked[], ad: Ranked, count: number) {
  let at = Math.min(best.length, count - 1);
  for (let before; at > 0 && (before = best[at - 1]) && !isAhead(before, ad.key, ad.position); at--)
    best[at] = before;
  best[at] = ad;
}

/** The first ads of a set. Without `keyOf`, the newest. */
export function firstOf(index: Positions, { words }: AdSet, count: number, { keyOf, after }: Order = {}) {
  const positions = index.numbers('position');
  const best: Ranked[] = [];
  let last: Rank | undefined;
  for (let at = words.length - 1; at >= 0; at--) {
    for (let bits = (words[at] ?? 0) | 0; bits !== 0;) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      const slot = at * 32 + bit;
      if (last && !keyOf && last.position > (index.topPositions[slot] ?? 0)) return best;
      const key = keyOf ? keyOf(slot) : 0;
      if (last && last.key > key) continue;
      const position = positions.at(slot);
      if ((last && isAhead(last, key, position)) || (after && !isAhead(after, key, position))) continue;
      insert(best, { key, position, slot }, count);
      if (best.length === count) last = best[count - 1];
    }
  }
  return best;
}
