import { expect, it } from 'vitest';
import { SAMPLE_CITY } from '../../../../platform/city-settings';
import { boardInMemory } from '../../../../test/board-in-memory';
import { priceIn } from './price';

const { lexicon } = boardInMemory('en-IE', []).view.index;
const read = (line, city = {}) => priceIn(line, lexicon, { ...SAMPLE_CITY, ...city });

it.each([
  ['Sofa 120 €', 120, 'Sofa'],
  ['Golf 2012 €4,500', 4500, 'Golf 2012'],
  ['Sofa for 300 euros', 300, 'Sofa'],
  ['Sofa Preis: 120,- €', 120, 'Sofa'],
  ['Golf EUR 4500', 4500, 'Golf'],
  ['Golf, only €4.5k', 4500, 'Golf'],
  ['Tow bar, collection only €50', 50, 'Tow bar, collection only'],
  ['€120 - sofa', 120, 'sofa'],
  ['Sofa (€120) green', 120, 'Sofa green'],
  ['Sofa (green, €120)', 120, 'Sofa (green)'],
  ['Sofa was €300 now €200', 200, 'Sofa was €300'],
  ['Sofa 120 €, NP 800 €', 120, 'Sofa, NP 800 €'],
  ['Flat, 72 m², ١٥٠٠ €, quiet', 1500, 'Flat, 72 m², quiet'],
  ['FH 500 Euro 6 31 000 €', 31000, 'FH 500 Euro 6'],
  ['FH 640 000 km 31 500 €', 31500, 'FH 640 000 km'],
  ['iPhone 13 Pro Max €450', 450, 'iPhone 13 Pro Max'],
  ['Sofa wanted, max €100', 100, 'Sofa wanted'],
  ['iPhone 13, 450 €', 450, 'iPhone 13'],
])('takes the price out of "%s"', (line, price, title) => {
  expect(read(line)).toEqual({ price, title, priceType: 'fixed', isMonthly: false });
});

it.each(['Sofa €120 ono', 'Sofa €120 (o.n.o)', 'Sofa VB 120 €'])('"%s" is negotiable', (line) => {
  expect(read(line)).toMatchObject({ price: 120, title: 'Sofa', priceType: 'negotiable' });
});

it.each([
  ['no currency, or another', 'Sofa 120; Sofa £120; Sofa A$120; Trainers EUR 42; FH 500 Euro VI'],
  ['no single whole sum', 'Sofa 100-120 €; Sofa €100 - €120; Table €50, chairs €20; Sofa 12,50 €; Sofa €0'],
  ['unclear digits', 'iPhone 13 450 €; BMW 320 150 000 €; Golf 2012 € 4500; Sofa 120 € 2019'],
  ['a bound', 'Bikes from €50; Bikes from just €50; Rowery od 50 €; Sofa 100 to 120 €; Truck €31,500 + VAT'],
  ['a rate', 'Chairs €20 each; Chairs €20 (each); Lessons €20/hour; Lessons €20 / hour; Room €150 pw'],
  [
    'a rate set apart',
    'Room €150, per week, bills included; Room, per week €150; Land per m2 €50; Stühle à 20 €',
  ],
  [
    'an extra',
    'Free sofa, can deliver for €20; Sofa, when new €800; Sofa 800 €, NP, jetzt günstig; Wohnung, Mieteinnahmen 800 € monatlich',
  ],
  [
    'another sum',
    '€50 voucher; Voucher €50; 2 euro coin; Sofa, bought last year for €800; Flat, Kaution 900 €',
  ],
])('finds no price in %s', (_, lines) => {
  for (const line of lines.split('; ')) expect.soft(read(line), line).toBeUndefined();
});

it('gets through a line that repeats its words', () => {
  for (const words of ['for ', 'now only ', 'ono ', 'a month ', '111 ', ' '])
    expect(read(`${words.repeat(60)}sofa €5, ${words.repeat(60)}green`)?.price, words).toBe(5);
});

it('knows the city’s own currency', () => {
  const london = { currency: 'GBP', locale: 'en-GB' };
  const prices = ['Sofa £120', 'Sofa for 120 pounds', 'Dumbbell 20 pounds', 'Sofa €120'].map(
    (line) => read(line, london)?.price,
  );
  expect(prices).toEqual([120, 120, undefined, undefined]);
  expect(read('Диван для дома 1500 руб.', { currency: 'RUB', locale: 'ru-RU' })?.price).toBe(1500);
});
