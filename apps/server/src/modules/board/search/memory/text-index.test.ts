import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boardInMemory } from '../../../../test/board-in-memory';
import { emptySet } from './ad-set';
import { adsByTerm } from './ads-by-term';
import { TextIndex } from './text-index';

const { lexicon } = boardInMemory('en-GB', []).view.index;
const letters = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...'bdkж'), minLength, maxLength });
const text = fc.array(letters(1, 7), { maxLength: 6 }).map((words) => words.join(' '));

it('finds the ads with a longer word of each start, as ads go on coming in large and small batches', () => {
  const ads = fc
    .sample(fc.record({ facts: fc.array(text, { maxLength: 1 }), title: text, description: text }), {
      seed: 1,
      numRuns: 900,
    })
    .map((ad, slot) => ({ ...ad, slot }));
  const index = new TextIndex(lexicon);
  let added = 0;
  for (const batch of [3, 400, 1, 5, 300, 191]) {
    index.add(adsByTerm(lexicon.language, ads.slice(added, (added += batch))));
    index.vocabulary.settle();
    for (const prefix of ['', ...fc.sample(letters(1, 5), { seed: 2, numRuns: 60 })])
      ['facts', 'title', 'description'].forEach((depth, at, parts) => {
        const found = emptySet(added);
        index.addTo(found, { prefix }, depth);
        const wordsOf = (ad) => parts.slice(0, at + 1).flatMap((part) => String(ad[part]).split(' '));
        const expected = ads
          .slice(0, added)
          .filter((ad) => wordsOf(ad).some((word) => word !== prefix && word.startsWith(prefix)));
        expect(found.array()).toEqual(expected.map(({ slot }) => slot));
      });
  }
});
