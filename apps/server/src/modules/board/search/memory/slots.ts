import { addNewest, areFourEmpty, emptySet, type AdSet } from './ad-set';

const BLOCK = 32;

export function bitCount(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** The groups that have any ads, each with its count. `counts` go by the group's place in `groups`. */
export function withCounts<Group>(groups: Group[], counts: Int32Array): [group: Group, count: number][] {
  const counted: [Group, number][] = [];
  groups.forEach((group, number) => {
    const count = counts[number];
    if (count) counted.push([group, count]);
  });
  return counted;
}

/**
 * Gives each ad its slot, which is its bit in every set. The 32 slots of one word of a set go to ads of one group, so
 * counting a set by group takes one step for each word, however many ads match.
 */
export class Slots<Group> {
  readonly taken = emptySet(0);
  /** For each block of 32, the highest position of its ads. */
  readonly topPositions: number[] = [];
  /** The same for each block and all before it. */
  topsUpTo: number[] = [];
  private readonly groupOfBlock: number[] = [];
  private readonly groups: Group[] = [];
  private readonly nextOfGroup = new Map<string, { number: number; slot: number }>();
  private readonly ofAd = new Map<string, number>();
  /** How many have been left by their ads. None is used again. */
  spent = 0;

  get length() {
    return this.groupOfBlock.length * BLOCK;
  }

  get inUse() {
    return this.ofAd.size;
  }

  slotOf(adId: string) {
    return this.ofAd.get(adId);
  }

  /** The first `group` that is given under a key stands for all with that key. */
  take(adId: string, position: number, key: string, group: Group): number {
    const next = this.nextOfGroup.get(key) ?? { number: this.groups.push(group) - 1, slot: 0 };
    if (next.slot % BLOCK === 0) {
      next.slot = this.length;
      this.groupOfBlock.push(next.number);
      this.nextOfGroup.set(key, next);
    }
    const slot = next.slot++;
    const block = Math.floor(slot / BLOCK);
    this.topPositions[block] = Math.max(position, this.topPositions[block] ?? 0);
    this.ofAd.set(adId, slot);
    addNewest(this.taken, slot);
    return slot;
  }

  /** Call it after ads have taken slots. */
  settle() {
    let top = 0;
    this.topsUpTo = this.topPositions.map((position) => (top = Math.max(top, position)));
  }

  leave(adId: string): number | undefined {
    const slot = this.ofAd.get(adId);
    if (slot === undefined) return undefined;
    this.ofAd.delete(adId);
    this.taken.remove(slot);
    this.spent++;
    return slot;
  }

  count({ words }: AdSet) {
    const { groupOfBlock } = this;
    const counts = new Int32Array(this.groups.length);
    for (let block = 0; block < words.length; block++) {
      if (words[block] === 0) {
        while (areFourEmpty(words, block + 1)) block += 4;
        continue;
      }
      const word = (words[block] ?? 0) | 0;
      const number = groupOfBlock[block] ?? 0;
      counts[number] = (counts[number] ?? 0) + bitCount(word);
    }
    return withCounts(this.groups, counts);
  }
}
