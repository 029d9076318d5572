import type { AdSet } from './ad-set';
import { withRoom } from './room';
import { bitCount, withCounts } from './slots';

/** With up to this many groups, a well-filled word of a set is counted by group and not ad by ad. */
const FEW = 16;

/** This loop may visit every match, and the set's own iterators take several times as long. */
function tally(words: Uint32Array, bySlot: Int32Array, masks: Int32Array, groups: number) {
  const counts = new Int32Array(groups + 1);
  for (let index = 0, end = Math.min(words.length, bySlot.length >> 5); index < end; index++) {
    if (words[index] === 0) continue;
    const word = (words[index] ?? 0) | 0;
    if (groups <= FEW && bitCount(word) > groups) {
      for (let group = 0; group < groups; group++)
        counts[group + 1] = (counts[group + 1] ?? 0) + bitCount(word & (masks[index * FEW + group] ?? 0));
      continue;
    }
    for (let bits = word; bits !== 0; bits &= bits - 1) {
      const number = bySlot[index * 32 + 31 - Math.clz32(bits & -bits)] ?? 0;
      counts[number] = (counts[number] ?? 0) + 1;
    }
  }
  return counts.subarray(1);
}

/** Sorts ads into groups, such as by their fuel, and counts a set of ads by group. */
export class GroupColumn<Group> {
  private readonly numbers = new Map<string, number>();
  private readonly groups: Group[] = [];
  /** By slot, the number of the ad's group from 1, or 0 for none. */
  private bySlot = new Int32Array(0);
  /** For each word of a set, the bits of the first few groups. */
  private masks = new Int32Array(0);

  /** The first `group` that is given under a key stands for all with that key. */
  add(slot: number, key: string, group: Group) {
    this.bySlot = withRoom(this.bySlot, slot + 1);
    this.masks = withRoom(this.masks, (this.bySlot.length / 32) * FEW);
    const number = this.numbers.get(key) ?? this.groups.push(group);
    this.numbers.set(key, number);
    this.bySlot[slot] = number;
    const at = (slot >> 5) * FEW + number - 1;
    if (number <= FEW) this.masks[at] = (this.masks[at] ?? 0) | (1 << slot);
  }

  count({ words }: AdSet) {
    if (this.groups.length === 0) return [];
    return withCounts(this.groups, tally(words, this.bySlot, this.masks, this.groups.length));
  }
}
