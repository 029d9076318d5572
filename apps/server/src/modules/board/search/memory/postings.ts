import { addNewest, emptySet, type AdSet } from './ad-set';
import { withRoom } from './room';

/** From this share of the slots on, a set is quicker to read than a list. */
const DENSE_SHARE = 1 / 64;
const LEAST_DENSE = 512;
const IS_SET = -1;

/**
 * The ads that have each of many things, which go by numbers from 0. Most things have a list, and the commonest a set.
 * All lists share one array: most are short, and an object for each would cost more memory than its ads.
 */
export class Postings {
  /** A list has room up to the next power of two, and then moves to the end. */
  private lists = new Int32Array(0);
  private end = 0;
  private readonly sets: AdSet[] = [];
  /** For each thing, where its list starts and how long it is; or which set it has, and `IS_SET`. */
  private places = new Int32Array(0);

  addAll(thing: number, slots: number[]) {
    for (const slot of slots) this.add(thing, slot);
  }

  /** A list may name an ad twice, which does no harm and spares a look at its end. */
  add(thing: number, slot: number) {
    const places = (this.places = withRoom(this.places, thing * 2 + 2));
    const length = this.lengthOf(thing);
    const set = this.setOf(thing);
    if (set) return addNewest(set, slot);
    if (length > Math.max(LEAST_DENSE, slot * DENSE_SHARE)) return this.turnIntoSet(thing, slot);
    if ((length & (length - 1)) === 0) this.moveToEnd(thing, length);
    this.lists[this.startOf(thing) + length] = slot;
    places[thing * 2 + 1] = length + 1;
  }

  /** The set must have room for all slots, which spares the check for it at each. */
  addTo(found: AdSet, thing: number) {
    const set = this.setOf(thing);
    if (set) return void found.union(set);
    const [{ words }, { lists }] = [found, this];
    for (let at = this.startOf(thing), end = at + this.lengthOf(thing); at < end; at++) {
      const slot = lists[at] ?? 0;
      words[slot >> 5] = (words[slot >> 5] ?? 0) | (1 << slot);
    }
  }

  isAnyIn(among: AdSet, thing: number): boolean {
    return this.setOf(thing)?.intersects(among) ?? this.listOf(thing).some((slot) => among.has(slot));
  }

  private startOf(thing: number) {
    return this.places[thing * 2] ?? 0;
  }

  private lengthOf(thing: number) {
    return this.places[thing * 2 + 1] ?? 0;
  }

  private setOf(thing: number) {
    return this.lengthOf(thing) === IS_SET ? this.sets[this.startOf(thing)] : undefined;
  }

  private listOf(thing: number) {
    return this.lists.subarray(this.startOf(thing), this.startOf(thing) + this.lengthOf(thing));
  }

  private moveToEnd(thing: number, length: number) {
    const [from, to] = [this.startOf(thing), this.end];
    this.end += length * 2 || 1;
    this.lists = withRoom(this.lists, this.end);
    if (length > 0) this.lists.copyWithin(to, from, from + length);
    this.places[thing * 2] = to;
  }

  private turnIntoSet(thing: number, slot: number) {
    const set = emptySet(0);
    for (const each of [slot, ...this.listOf(thing)]) addNewest(set, each);
    this.places.set([this.sets.push(set) - 1, IS_SET], thing * 2);
  }
}
