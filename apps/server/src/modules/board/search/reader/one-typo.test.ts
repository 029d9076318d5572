import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isOneTypoApart } from './one-typo';

const typosOf = (word) =>
  [...`${word} `].flatMap((_, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    const swapped = head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2);
    return [
      swapped,
      head + tail.slice(1),
      ...[...'abc'].flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  });

it('knows one added, missing, wrong or swapped letter, and nothing else', () => {
  const word = fc.stringMatching(/^[abc]{2,4}$/);
  fc.assert(
    fc.property(word, word, (a, b) => isOneTypoApart(a, b) === (a !== b && typosOf(a).includes(b))),
    { seed: 1, numRuns: 3000 },
  );
  expect(isOneTypoApart('scnia', 'scania')).toBe(true);
});
