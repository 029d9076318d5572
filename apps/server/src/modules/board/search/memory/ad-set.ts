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
