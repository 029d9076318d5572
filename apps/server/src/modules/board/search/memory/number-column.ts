import type { Range } from '@city-guide/contract/board/filters';
import { emptySet, type AdSet } from './ad-set';
import { countWhile } from './count-while';

const STEPS = 64;
const LEAST_STEP = 256;

/** One number of every ad, such as its price. */
export class NumberColumn {
  /** By slot. NaN stands for no value. */
  private values = new Float64Array(0);
  private slots = 0;
  /** Slots by rising value, and those that have come since they were last sorted. */
  private sorted: number[] = [];
  private unsorted: number[] = [];
  /** `lowest[n]` holds the first `n * step` of the sorted slots, so a range is the difference of two sets. */
  private lowest: AdSet[] = [];
  private step = LEAST_STEP;

  add(slot: number, value: number) {
    if (slot >= this.values.length) {
      const grown = new Float64Array(Math.ceil(slot * 1.25) + LEAST_STEP).fill(NaN);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[slot] = value;
    this.slots = Math.max(this.slots, slot + 1);
    this.unsorted.push(slot);
  }

  at(slot: number): number {
    return slot < this.values.length ? (this.values[slot] ?? NaN) : NaN;
  }

  /** Removes from the set the ads whose value is missing or out of the range. */
  narrow(set: AdSet, { min = -Infinity, max = Infinity }: Range): AdSet {
    const { sorted, lowest, step } = this;
    const recent = this.unsorted.filter(
      (slot) => set.has(slot) && this.at(slot) >= min && this.at(slot) <= max,
    );
    const [from, to] = [this.countValues((value) => value < min), this.countValues((value) => value <= max)];
    const [first, last] = [Math.floor(from / step), Math.ceil(to / step)];
    set.intersection(lowest[last] ?? emptySet(0)).difference(lowest[first] ?? emptySet(0));
    for (let rank = first * step; rank < from; rank++) set.remove(sorted[rank] ?? 0);
    for (let rank = to; rank < Math.min(last * step, sorted.length); rank++) set.remove(sorted[rank] ?? 0);
    for (const slot of recent) set.add(slot);
    return set;
  }

  /**
   * Going up (1) or down (-1) from a value that does not count itself, the value by which a set has `count` ads.
   * It looks only a short way, so a sparse set has none.
   */
  reachOf(set: AdSet, count: number, from: number, direction: 1 | -1): number | undefined {
    const { sorted } = this;
    let rank =
      direction > 0
        ? this.countValues((value) => value <= from)
        : this.countValues((value) => value < from) - 1;
    for (
      let left = count, steps = this.step * 2;
      steps > 0 && rank >= 0 && rank < sorted.length;
      steps--, rank += direction
    ) {
      const slot = sorted[rank] ?? 0;
      if (set.has(slot) && --left === 0) return this.at(slot);
    }
    return undefined;
  }

  private countValues(isBelow: (value: number) => boolean): number {
    return countWhile(this.sorted, (slot) => isBelow(this.at(slot)));
  }

  /** Sorts in the values that have come lately, once there are enough to slow a search. */
  settle() {
    if (this.unsorted.length <= this.step) return;
    this.sorted = this.sorted.concat(this.unsorted).sort((a, b) => this.at(a) - this.at(b));
    this.unsorted = [];
    this.step = Math.max(LEAST_STEP, Math.ceil(this.slots / STEPS));
    const soFar = emptySet(this.slots);
    this.lowest = [emptySet(0)];
    for (let rank = 0; rank < this.sorted.length; rank += this.step) {
      for (const slot of this.sorted.slice(rank, rank + this.step)) soFar.add(slot);
      this.lowest.push(soFar.clone());
    }
  }
}
