import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdsLink, holdsPhone } from './contacts-in-text';

test.each([
  ['IE', 'Ring 085 012 3456 after six'],
  ['IE', 'Call +1 202 555 0142'],
  ['IE', 'zero eight five, zero one two, three four five six'],
  ['IE', 'Ask on O85 O12 3456'],
  ['IE', 'Built in 2015 085 012 3456'],
  ['GB', 'Evenings only: 020 7946 0123'],
  ['GB', 'Questions to 07700 900123'],
  ['US', 'Ask for Sam (202) 555-0142'],
  ['DE', 'Fragen unter 0171/3920012'],
  ['DE', 'Tel.030-23125123'],
  ['DE', 'Nur abends 0049 171 3920012'],
  ['DE', 'Fragen an 491713920012'],
  ['DE', '0 1 7 1 3 9 2 0 0 1 2'],
  ['DE', 'null eins sieben eins drei neun zwei null null eins zwei'],
  ['FR', 'Le soir au 06.39.98.12.34'],
  ['PL', 'Wywrotka, 601 234 567'],
  ['PL', 'Wywrotka 601234567'],
  ['PL', 'tel. 60 12 34 567'],
  ['IN', 'Single owner 98765 43210'],
])('finds the phone, in %s: %s', (region, text) => expect(holdsPhone(text, region)).toBe(true));

test.each([
  ['IE', '2.0 TDI, 640,000 km, built 2015-2018'],
  ['IE', '€1,250,000 o.n.o.'],
  ['DE', 'Ford Taunus 1971 in Teilen'],
  ['DE', 'MAN TGS 26.440 Pritsche'],
  ['DE', 'Polo, nur 41000 km'],
  ['DE', 'Frei ab 01.09.2027, Besichtigung 08.00-17.00'],
  ['DE', 'EZ 04/2016 120000 Kilometer'],
  ['DE', 'Teil A0004203902'],
  ['DE', 'ISBN 9783161484100'],
  ['DE', 'Originalverpackt, EAN 4006381333931'],
  ['PL', 'DAF XF 105 460 2012'],
  ['PL', 'Scania R 500 720 000 km'],
])('finds no phone, in %s: %s', (region, text) => expect(holdsPhone(text, region)).toBe(false));

test('no model, year and mileage make a phone, and none hide one', () => {
  const between = (min, max) => fc.integer({ min, max });
  const places = fc.constantFrom(['DE', '0171 3920012'], ['PL', '601 234 567'], ['IE', '085 012 3456']);
  fc.assert(
    fc.property(
      places,
      between(100, 999),
      between(1950, 2030),
      between(1, 999),
      fc.constantFrom('', ' ', '.'),
      ([region, phone], model, year, thousands, mark) => {
        const text = `Lorry ${model} ${year} ${thousands}${mark}000 km`;
        expect([holdsPhone(text, region), holdsPhone(`${text} ${phone}`, region)]).toEqual([false, true]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  'See https://shop.example',
  'More at example.com.',
  'Write to name@mail.example',
  'name (at) mail (dot) example',
  'EXAMPLE.PL',
  'Chat at t.me/sample',
])('finds the link: %s', (text) => expect(holdsLink(text, 'IE')).toBe(true));

test.each([
  'One owner.Comes with two keys',
  '1.Hand/Klima',
  'Helle Whg.in ruhiger Lage',
  '2.0 TDI @ 1.968 cc',
])('finds no link: %s', (text) => expect(holdsLink(text, 'DE')).toBe(false));
