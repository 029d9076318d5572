import { MAX_PRICE } from '@city-guide/contract/common/fields';

/** The `price` of an on-request ad, which is below every price filter. */
export const NO_PRICE = -1;

const BUCKETS_PER_DOUBLING = 32;

/** The lowest price of each bucket, and last of all a price that no ad has. */
const FLOORS = [NO_PRICE, 0];
for (let step = 0, floor = 0; floor <= MAX_PRICE; step++) {
  // Whole-number arithmetic, so that every process draws the same lines.
  const doubling = 2 ** Math.floor(step / BUCKETS_PER_DOUBLING);
  floor = doubling + Math.floor((doubling * (step % BUCKETS_PER_DOUBLING)) / BUCKETS_PER_DOUBLING);
  if (floor !== FLOORS.at(-1)) FLOORS.push(floor);
}

const bucketOf = (price: number) => FLOORS.findLastIndex((floor) => floor <= price);

/** Counts are kept for bands of this many neighbouring buckets, so that a wide range needs few rows. */
const BAND_WIDTHS = [256, 64, 16, 4, 1];

const bandAt = (bucket: number, width: number) =>
  BAND_WIDTHS.indexOf(width) * 2048 + Math.floor(bucket / width);

/** The bands, one of each width, that a price lies in. */
export function bandsOf(price: number): number[] {
  const bucket = bucketOf(price);
  return BAND_WIDTHS.map((width) => bandAt(bucket, width));
}

export type Span = [min: number, max: number];

/** Cuts a price range into the fewest bands that lie wholly inside it, and its two ends. Any part may be empty. */
export function splitIntoBands([min, max]: Span): { bands: number[]; ends: [Span, Span] } {
  const [first, end] = [bucketOf(min - 1) + 1, bucketOf(max + 1)];
  const bands: number[] = [];
  for (let bucket = first; bucket < end;) {
    const width = BAND_WIDTHS.find((each) => bucket % each === 0 && bucket + each <= end) ?? 1;
    bands.push(bandAt(bucket, width));
    bucket += width;
  }
  const innerMin = Math.min(FLOORS[first] ?? Infinity, max + 1);
  const innerEnd = Math.max(FLOORS[end] ?? 0, innerMin);
  return {
    bands,
    ends: [
      [min, innerMin - 1],
      [innerEnd, max],
    ],
  };
}
