import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NumberColumn } from './number-column';
import { emptySet } from './ad-set';

it('narrows a set as a plain filter does, with values sorted, unsorted and missing', () => {
  const values = fc.sample(fc.option(fc.oneof(fc.nat(5), fc.nat(2000))), { seed: 1, numRuns: 3000 });
  const column = new NumberColumn();
  values.forEach((value, slot) => {
    if (value !== null) column.add(slot, value);
    if (slot % 700 === 0) column.settle();
  });
  const bound = fc.option(fc.oneof(fc.nat(6), fc.nat(2100)), { nil: undefined });
  fc.assert(
    fc.property(bound, bound, fc.integer({ min: 1, max: 3 }), (min, max, stride) => {
      const slots = [...values.keys()].filter((slot) => slot % stride === 0);
      const set = emptySet(values.length);
      for (const slot of slots) set.add(slot);
      const isWithin = (value) => value !== null && value >= (min ?? 0) && value <= (max ?? Infinity);
      expect(column.narrow(set, { min, max }).array()).toEqual(
        slots.filter((slot) => isWithin(values[slot])),
      );
    }),
    { seed: 2, numRuns: 200 },
  );
});
