import { TypedFastBitSet } from 'typedfastbitset';

/** Ads, by their slots in the index. */
export type AdSet = TypedFastBitSet;

/** Sets come in few sizes, so none is longer than a new one for all the slots, which a union would have to enlarge. */
export function emptySet(slots: number): AdSet {
  const words = Math.ceil(slots / 32);
  const unit = 2 ** Math.max(0, 28 - Math.clz32(words));
  return TypedFastBitSet.fromWords(new Uint32Array(Math.ceil(words / unit) * unit));
}

/** Adds a slot that may be higher than any so far. */
export function addNewest(set: AdSet, slot: number) {
  if (slot >= set.words.length * 32) set.words = emptySet(slot + 1).union(set).words;
  set.add(slot);
}

/** Most searches leave most of a set empty, and its loops pass over that four words at a time. */
export const areFourEmpty = (words: Uint32Array, from: number) =>
  from >= 0 &&
  from + 3 < words.length &&
  words[from] === 0 &&
  words[from + 1] === 0 &&
  words[from + 2] === 0 &&
  words[from + 3] === 0;

/** The set must have room for them, which spares the check for it at each. */
function addAll({ words }: AdSet, slots: number[]) {
  for (let at = 0; at < slots.length; at++) {
    const slot = slots[at] ?? 0;
    words[slot >> 5] = (words[slot >> 5] ?? 0) | (1 << slot);
  }
}

/** A list takes 64 bits an entry, so from this share of the slots on, a set is smaller. */
const DENSE_SHARE = 1 / 64;
const LEAST_DENSE = 512;

/** The ads that have one thing. Most things have one ad, some a list, and the commonest a set. */
export type Posting = undefined | number | number[] | AdSet;

/** A list may name an ad twice, which does no harm and spares a look at its end. */
export function including(ads: Posting, slot: number): Posting {
  if (ads === undefined || ads === slot) return slot;
  if (typeof ads === 'number') return [ads, slot];
  if (!Array.isArray(ads)) addNewest(ads, slot);
  else if (ads.push(slot) > Math.max(LEAST_DENSE, slot * DENSE_SHARE)) {
    const set = emptySet(slot + 1);
    for (const each of ads) addNewest(set, each);
    return set;
  }
  return ads;
}

export function addTo(set: AdSet, ads: Posting) {
  if (ads === undefined) return;
  if (typeof ads === 'number') set.add(ads);
  else if (Array.isArray(ads)) addAll(set, ads);
  else set.union(ads);
}

export function isAnyIn(set: AdSet, ads: Posting): boolean {
  if (ads === undefined) return false;
  if (typeof ads === 'number') return set.has(ads);
  return Array.isArray(ads) ? ads.some((slot) => set.has(slot)) : set.intersects(ads);
}

/** The ads that have each key. */
export class Postings extends Map<string, Posting> {
  add(key: string, slot: number) {
    const before = this.get(key);
    const after = including(before, slot);
    if (after !== before) this.set(key, after);
  }
}
