import type { NumberColumn } from './number-column';
import { areFourEmpty, type AdSet } from './ad-set';
import type { Slots } from './slots';

/** A list runs from the highest key down, and newest first within a key. */
type Rank = { key: number; position: number };
type Ranked = Rank & { slot: number };

type Positions = { numbers(name: 'position'): NumberColumn; slots: Slots<unknown> };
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
  const { topPositions, topsUpTo } = index.slots;
  const best: Ranked[] = [];
  // What an ad must beat, once there are enough.
  let [lastKey, lastPosition] = [-Infinity, -Infinity];
  for (let at = Math.min(words.length, topPositions.length) - 1; at >= 0; at--) {
    if (words[at] === 0) {
      while (areFourEmpty(words, at - 4)) at -= 4;
      continue;
    }
    if (keyOf === undefined && (topsUpTo[at] ?? 0) < lastPosition) break;
    if (keyOf === undefined && (topPositions[at] ?? 0) < lastPosition) continue;
    for (let bits = (words[at] ?? 0) | 0; bits !== 0; bits ^= 1 << (31 - Math.clz32(bits))) {
      const slot = at * 32 + 31 - Math.clz32(bits);
      const key = keyOf === undefined ? 0 : keyOf(slot);
      if (key < lastKey) continue;
      const position = positions.at(slot);
      if ((key === lastKey && position < lastPosition) || (after && !isAhead(after, key, position))) continue;
      insert(best, { key, position, slot }, count);
      const last = best.length === count && best[count - 1];
      if (last) ({ key: lastKey, position: lastPosition } = last);
    }
  }
  return best;
}
