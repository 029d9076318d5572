import { MAX_PRICE } from '@city-guide/contract/common/fields';

const BUCKETS_PER_DOUBLING = 8;

/** The lowest price of each bucket, and last of all a price that no ad has. */
const FLOORS = [0];
for (let step = 0, floor = 0; floor <= MAX_PRICE; step++) {
  // Whole-number arithmetic, so that every process draws the same lines.
  const doubling = 2 ** Math.floor(step / BUCKETS_PER_DOUBLING);
  floor = doubling + Math.floor((doubling * (step % BUCKETS_PER_DOUBLING)) / BUCKETS_PER_DOUBLING);
  if (floor !== FLOORS.at(-1)) FLOORS.push(floor);
}

/** -1 for a listing without a price. */
export const bucketOf = (price: number) => FLOORS.findLastIndex((floor) => floor <= price);

export type Span = [min: number, max: number];

/** Cuts a price range into the buckets that lie wholly inside it and the two ends. Any of them may be empty. */
export function splitByBuckets([min, max]: Span): { buckets: Span; ends: [Span, Span] } {
  const [first, next] = [bucketOf(min - 1) + 1, bucketOf(max + 1)];
  const innerMin = Math.min(FLOORS[first] ?? Infinity, max + 1);
  const innerEnd = Math.max(FLOORS[next] ?? 0, innerMin);
  return {
    buckets: [first, next - 1],
    ends: [
      [min, innerMin - 1],
      [innerEnd, max],
    ],
  };
}
