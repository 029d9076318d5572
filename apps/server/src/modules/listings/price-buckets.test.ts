import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bucketOf, splitByBuckets } from './price-buckets';

it('covers each price of a range exactly once, and no other', () => {
  const price = fc.oneof(
    fc.nat(70),
    fc.nat(999_999),
    fc.integer({ min: 0, max: 999_999_999_999 }),
    fc.constant(999_999_999_999),
  );
  fc.assert(
    fc.property(price, price, price, (a, b, other) => {
      const [min, max] = [Math.min(a, b), Math.max(a, b)];
      const { buckets, ends } = splitByBuckets([min, max]);
      for (const probe of [-1, other, ...ends.flat().flatMap((edge) => [edge - 1, edge, edge + 1])].filter(
        (each) => each >= -1 && each < 1e12,
      )) {
        const covers = [[...buckets, bucketOf(probe)], ...ends.map((end) => [...end, probe])].filter(
          ([from, to, at]) => at >= from && at <= to,
        );
        expect(covers.length).toBe(probe >= min && probe <= max ? 1 : 0);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
