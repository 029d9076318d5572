import type { AdSet } from './postings';
import { withCounts } from './slots';

/** This loop visits every match, and the set's own iterators take several times as long. */
function tally(words: Uint32Array, bySlot: Int32Array, counts: Int32Array) {
  for (let index = 0, end = Math.min(words.length, bySlot.length >> 5); index < end; index++) {
    for (let bits = (words[index] ?? 0) | 0; bits !== 0; bits &= bits - 1) {
      const number = bySlot[index * 32 + 31 - Math.clz32(bits & -bits)] ?? 0;
      counts[number] = (counts[number] ?? 0) + 1;
    }
  }
  return counts;
}

/** Sorts ads into groups, such as by their fuel, and counts a set of ads by group. */
export class GroupColumn<Group> {
  private readonly numbers = new Map<string, number>();
  private readonly groups: Group[] = [];
  /** By slot, the number of the ad's group from 1, or 0 for none. */
  private bySlot = new Int32Array(1024);

  /** The first `group` that is given under a key stands for all with that key. */
  add(slot: number, key: string, group: Group) {
    if (slot >= this.bySlot.length) {
      const grown = new Int32Array(Math.ceil((slot * 1.25) / 32) * 32);
      grown.set(this.bySlot);
      this.bySlot = grown;
    }
    const number = this.numbers.get(key) ?? this.groups.push(group);
    this.numbers.set(key, number);
    this.bySlot[slot] = number;
  }

  count({ words }: AdSet) {
    return withCounts(
      this.groups,
      tally(words, this.bySlot, new Int32Array(this.groups.length + 1)).subarray(1),
    );
  }
}
