import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textFlags } from './flags';

const flagsOf = (text, words = []) => textFlags(text, words, 'IE');

test.each([
  ['See https://shop.example', 'Link or email in the text'],
  ['More at example.com.', 'Link or email in the text'],
  ['Write to name@mail.example', 'Link or email in the text'],
  ['Ring 085 012 3456 after six', 'Phone number in the text'],
  ['Call +1 202 555 0142', 'Phone number in the text'],
])('flags %s', (text, flag) => expect(flagsOf(text)).toEqual([flag]));

test.each(['2.0 TDI, 640,000 km, built 2015-2018', 'One owner.Comes with two keys', '€1,250,000 o.n.o.'])(
  'leaves %s alone',
  (text) => expect(flagsOf(text)).toEqual([]),
);

test('a listed word matches whole words only, whatever the case and accents', () => {
  expect(flagsOf('A RÉPLICA gunmetal watch', ['replica', 'gun', '!!!'])).toEqual(['Listed word: replica']);
});

test('a listed word is found beside any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (before, after) => {
      expect(flagsOf(`${before} wire-transfer ${after}`, ['Wire transfer'])).toContain(
        'Listed word: Wire transfer',
      );
    }),
    { seed: 1 },
  );
});
