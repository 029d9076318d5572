import { adInputSchema } from '@city-guide/contract/board/ad-input';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SAMPLE_CITY } from '../../../../platform/city-settings';
import { sofa, truck } from '../../../../test/board';
import { boardInMemory } from '../../../../test/board-in-memory';
import { propose } from './propose';

const car = (make, model) =>
  truck({ subcategory: 'cars', title: `${make} ${model}`, vehicle: { make, model } });
const ads = [
  car('Volkswagen', 'Golf'),
  car('Volkswagen', 'Polo'),
  car('Volvo', 'V70'),
  car('Peugeot', '2008'),
  car('Smart', 'Fortwo'),
  ...['Red didgeridoo', 'Long didgeridoo'].map((title) =>
    sofa({ title, subcategory: 'books-music', attributes: { district: 'Neukölln' } }),
  ),
];
const boards = { en: boardInMemory('en-IE', ads), de: boardInMemory('de-DE', ads) };
const proposed = (title, language = 'en') => propose(boards[language].view, SAMPLE_CITY, title);
const flattened = ({ intent, subcategory, vehicle, attributes }) => ({
  intent,
  subcategory,
  ...vehicle,
  ...attributes,
});

it('fills a truck from one line, also where the board has none', () => {
  expect(proposed('Volvo FH 500 2015 diesel 640 000 km')).toEqual({
    category: 'transport',
    subcategory: 'trucks',
    vehicle: { make: 'Volvo', model: 'FH 500', year: 2015, mileageKm: 640000 },
    attributes: { fuel: 'diesel', condition: 'used' },
  });
});

const golf = { make: 'Volkswagen', model: 'Golf' };

// prettier-ignore
it.each([
  ['en', 'Scania R450 6x4 tipper 353 kW 352 949 km payload 18 t', 'trucks',
    { make: 'Scania', model: 'R450', wheelFormula: '6x4', body: 'tipper', power: 480, mileageKm: 352949, payload: 18000, condition: 'used' }],
  ['en', 'VW Golf 50 km', 'cars', { ...golf, mileageKm: 50 }],
  ['en', 'VW Golf 90 000 km, for spares', 'cars', { ...golf, mileageKm: 90000, condition: 'for-parts' }],
  ['en', 'DAF LF 12 t, no retarder', 'trucks', { make: 'DAF', model: 'LF' }],
  ['en', 'volvo v70 estate', 'cars', { make: 'Volvo', model: 'V70', body: 'estate' }],
  ['en', 'Golf 1.6 automatic, new tyres', 'cars', { ...golf, gearbox: 'automatic' }],
  ['en', 'Smart Fortwo', 'cars', { make: 'Smart', model: 'Fortwo' }],
  ['en', 'Peugeot 2008 2016', 'cars', { make: 'Peugeot', model: '2008', year: 2016 }],
  ['en', 'Smart TV 2021', 'electronics', { type: 'tv-audio' }],
  ['en', 'Polo shirt size XL', 'clothing', { size: 'XL' }],
  ['en', 'Headlight for a VW Golf 2015', 'vehicle-parts', { type: 'electrics' }],
  ['en', 'Honda lawnmower', 'home', { type: 'gardening' }],
  ['en', 'Sofa wanted', 'home', { type: 'furniture', intent: 'wanted' }],
  ['en', 'Looking for a sofa', 'home', { type: 'furniture', intent: 'wanted' }],
  ['en', 'Sofa looking for a good home', 'home', { type: 'furniture' }],
  ['en', 'Piano lessons', 'tutoring', {}],
  ['en', '2 bed flat to rent with balcony', 'flats', { rooms: 2, deal: 'rent-month', features: ['balcony'] }],
  ['en', 'Painted didgeridoo', 'books-music', {}],
  ['en', 'Something rather nice', undefined, {}],
  ['de', 'VW Golf Bj. 2004 TÜV neu bis 03/2018', 'cars', { ...golf, year: 2004 }],
  ['de', 'VW Golf tuf 04 2016', 'cars', golf],
  ['de', '2,5-Zimmer-Wohnung in Neukölln, 72,14 m², EBK, ohne Balkon', 'flats',
    { rooms: 2.5, area: 72.14, district: 'Neukölln', features: ['fitted-kitchen'] }],
  ['en', 'Škoda für 9 $', 'cars', { make: 'Škoda' }],
  ['en', 'Škoda pour 900', 'cars', { make: 'Škoda' }],
  ['en', 'Škoda price on request', 'cars', { make: 'Škoda' }],
  ['en', 'Peugeot 2008 $', 'cars', { make: 'Peugeot' }],
  ['de', 'Škoda ohne Mängel', 'cars', { make: 'Škoda' }],
  ['de', 'Škoda for sale', 'cars', { make: 'Škoda' }],
  ['de', 'Lexus IS 200', 'cars', { make: 'Lexus', model: 'IS 200' }],
  ['en', 'Ford F-MAX 500', 'trucks', { make: 'Ford', model: 'F-MAX 500' }],
  ['en', 'Volvo VOLVO FH 460', 'trucks', { make: 'Volvo', model: 'FH 460' }],
])('in %s, reads "%s"', (language, title, subcategory, details) => {
  expect(flattened(proposed(title, language))).toEqual({ subcategory, ...details });
});

it.each([
  ['trucks', 'Mercedes Axor 4x4; Mercedes long ACTROS; Mercedes Actross; Mercedes 818; Mercedes 1843'],
  ['trucks', 'Renault T; Renault D26; Renault Gama T480; Nissan Cabstar; Volvo with retarder'],
  ['cars', 'Mercedes 230; Mercedes 500; Mercedes 124; Mercedes C 220 T; Mercedes GLC 4x4; Renault Twingo'],
  ['cars', 'Renault Clio Premium; Renault Zoe long range; Fiat Doblo Cargo; Toyota Dyno tested'],
  ['cars', 'Mercedes SLK 200 Vario roof; Renault Scenic muster; Mitsubishi Colt center lock'],
  ['cars', 'BMW F10 520d; BMW F31 320; Volvo V70; Volvo XC90'],
  ['trucks', 'Mercedes Vario; Renault Mastr 165'],
  ['buses', 'Mercedes Tourismo; Mercedes Sprinter minibus; MAN Lions Regio'],
  ['moto', 'BMW R1200GS; Honda CB 500; Suzuki Bandit'],
])('without examples, takes for %s: %s', (subcategory, titles) => {
  for (const title of titles.split('; ')) expect.soft(proposed(title).subcategory, title).toBe(subcategory);
});

it('reads the rest of a line as if its price were not there', () => {
  expect(proposed('Škoda für 9 €')).toEqual({
    ...proposed('Škoda'),
    price: 9,
    priceType: 'fixed',
    title: 'Škoda',
  });
  expect(proposed('Sofa wanted, budget €100')).toMatchObject({ intent: 'wanted', price: 100 });
});

it('takes a sum a month as a home’s rent, and as no other price', () => {
  expect(proposed('2 bed flat €1,400/month')).toMatchObject({
    title: '2 bed flat',
    price: 1400,
    attributes: { deal: 'rent-month', rooms: 2 },
  });
  expect(proposed('VW Golf €199 a month').price).toBeUndefined();
});

it.each([
  [
    'en',
    undefined,
    'Flatmate wanted; Roommate wanted; Tenants wanted; Room in shared flat, housemate wanted',
  ],
  [
    'en',
    undefined,
    'Looking for a female flatmate; Wanted: lodger for double room; Kittens, good home wanted',
  ],
  ['en', 'wanted', 'Room wanted; Quiet tenant, flat wanted; Looking for a room, quiet tenant'],
  ['de', undefined, 'Mitbewohner gesucht; Nachmieterin gesucht; Nachmieter für 2-Zimmer-Wohnung gesucht'],
  ['de', undefined, 'Suche Nachmieter; Suche nette Mitbewohnerin für WG; Kater, neues Zuhause gesucht'],
  ['en', 'wanted', 'Flat with no stairs wanted'],
  ['de', 'wanted', 'Sofa gesucht; Wohnung gesucht; Suche Wohnung als Nachmieter; Wohnung zur Miete gesucht'],
  ['de', 'wanted', 'Wohnung zum Mieten gesucht; Suche zur Miete eine Wohnung; Zimmer zur Untermiete gesucht'],
  ['en', undefined, 'Want to sell my sofa; Most Wanted for PS4; Room with a view, flatmate wanted'],
  ['en', undefined, 'Sofa, no longer wanted; Sofa not wanted €50; Need for Speed Most Wanted; Wanted poster'],
  [
    'de',
    undefined,
    'Vase, selten und gesucht; Suchen Sie eine Wohnung? Hier ist sie; Heimwerker gesucht - 2 Zimmer',
  ],
  ['en', undefined, 'Looking for a cheap sofa?; Golf, buyer wanted; Kittens looking for a basket'],
  ['en', 'wanted', 'Looking for a sofa for my flatmate; Quiet tenant - flat wanted; Family seeks flat'],
  ['en', 'wanted', 'Flat wanted by quiet tenant; Sofa wanted, any colour; Flat for students wanted'],
  ['de', undefined, 'Haus zu kaufen; Nachmieter für helle, ruhige Wohnung gesucht; Katze sucht Zuhause'],
  ['de', undefined, 'Suche für meine Wohnung einen Nachmieter; Suche WG-Mitbewohner; Gesucht: Nachmieter'],
  ['de', 'wanted', 'Suche Sofa für mein Zuhause; Wohnung für ruhigen Mieter gesucht; Familie sucht Wohnung'],
  ['de', 'wanted', 'Wohnung gesucht in Neukölln; Wohnung gesucht, ruhiger Mieter; Ich suche ein Sofa'],
])('in %s, proposes the intent %s for: %s', (language, intent, titles) => {
  for (const title of titles.split('; ')) expect.soft(proposed(title, language).intent, title).toBe(intent);
});

it('proposes only what a draft accepts', () => {
  const words =
    'volvo golf flat shirt size 0 1.6 2,55 500 2015 2028 99999999 km t l rooms m² doors mot under - € no studio'.split(
      ' ',
    );
  const check = (title) => {
    const proposal = proposed(title.join(' '));
    const schema = adInputSchema({ ...proposal, city: SAMPLE_CITY, currentYear: 2027, isDraft: true });
    expect(schema.safeParse(proposal).error).toBeUndefined();
  };
  const word = fc.oneof({ arbitrary: fc.constantFrom(...words), weight: 6 }, fc.string({ unit: 'grapheme' }));
  fc.assert(fc.property(fc.array(word), check), { seed: 1, numRuns: 150 });
});
