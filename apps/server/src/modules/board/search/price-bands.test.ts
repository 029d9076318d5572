import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bandsOf, splitIntoBands } from './price-bands';

it('covers each price of a range exactly once, and no other', () => {
  const price = fc.oneof(
    fc.nat(70),
    fc.nat(999_999),
    fc.integer({ min: -1, max: 999_999_999_999 }),
    fc.constantFrom(-1, 999_999_999_999),
  );
  fc.assert(
    fc.property(price, price, price, (a, b, other) => {
      const [min, max] = [Math.min(a, b), Math.max(a, b)];
      const { bands, ends } = splitIntoBands([min, max]);
      const probes = [
        -1,
        other,
        Math.round((a + b) / 2),
        ...ends.flat().flatMap((edge) => [edge - 1, edge, edge + 1]),
      ];
      for (const probe of probes.filter((each) => each >= -1 && each < 1e12)) {
        const covers = [
          ...bandsOf(probe).filter((band) => bands.includes(band)),
          ...ends.filter(([from, to]) => probe >= from && probe <= to),
        ];
        expect(covers.length).toBe(probe >= min && probe <= max ? 1 : 0);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
