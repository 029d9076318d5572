import fc from 'fast-check';
import { expect, it } from 'vitest';
import { emptySet } from './ad-set';
import { Postings } from './postings';

const SLOTS = 5000;

it('gives back the ads of each thing, from none to a list that has moved and one that became a set', () => {
  // The square makes a few things common and most of them rare.
  const thing = fc.nat(1000).map((number) => Math.floor(400 / (1 + number / 40) ** 2));
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const postings = new Postings();
      const expected = Array.from({ length: 402 }, () => new Set());
      for (const [each, slot] of fc.sample(fc.tuple(thing, fc.nat(SLOTS - 1)), { seed, numRuns: 6000 })) {
        postings.add(each, slot);
        expected[each].add(slot);
      }
      expect(expected[0].size).toBeGreaterThan(512);
      const sevenths = emptySet(SLOTS);
      for (let slot = 0; slot < SLOTS; slot += 7) sevenths.add(slot);
      expected.forEach((slots, each) => {
        const found = emptySet(SLOTS);
        postings.addTo(found, each);
        expect(found.array()).toEqual([...slots].sort((a, b) => a - b));
        expect(postings.isAnyIn(sevenths, each)).toBe([...slots].some((slot) => slot % 7 === 0));
      });
    }),
    { seed: 1, numRuns: 5 },
  );
});
