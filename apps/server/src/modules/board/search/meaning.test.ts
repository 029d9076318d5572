import { NO_FILTERS } from '@city-guide/contract/board/filters';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sofa, truck } from '../../../test/board';
import { boardInMemory } from '../../../test/board-in-memory';
import { countsOf } from './finding/counts';
import { suggest } from './finding/suggestions';

const car = (title, [make, model, year, mileageKm], price, attributes = {}, fields = {}) =>
  truck({
    subcategory: 'cars',
    title,
    description: '',
    price,
    vehicle: { make, model, year, mileageKm },
    attributes,
    ...fields,
  });
const thing = (title, fields = {}) => sofa({ title, description: '', subcategory: 'other', ...fields });
const flat = (title, deal, rooms, district, price, area = 50) =>
  thing(title, {
    category: 'real-estate',
    subcategory: 'flats',
    price,
    attributes: { deal, rooms, district, area },
  });

/** Each case is a query and the keys of the ads that it finds. */
function boardOf(locale, ads) {
  const board = boardInMemory(locale, Object.values(ads));
  const keyOf = (title) => Object.keys(ads).find((key) => ads[key].title === title);
  return { ...board, keys: (q, filters?) => board.titles(q, filters).map(keyOf) };
}

const english = boardOf('en-IE', {
  golf4: car('Golf IV 1,6 16V', ['Volkswagen', 'Golf', 2002, 210_000], 1500, {
    fuel: 'petrol',
    body: 'hatchback',
  }),
  golf5: car('Golf5 1.9 with 66 kW', ['Volkswagen', 'Golf', 2008, 160_000], 2900, {
    fuel: 'diesel',
    power: 90,
  }),
  golf6: car('Golf 6 V6', ['Volkswagen', 'Golf', 2012, 120_000], 7000, {
    gearbox: 'automatic',
    condition: 'new',
  }),
  a4: car('Audi A4', ['Audi', 'A4', 2008, 130_000], 4500, { body: 'saloon', colour: 'grey' }),
  a6: car('Audi A6, 4 doors', ['Audi', 'A6', 2013, 90_000], 12_000, { body: 'estate' }),
  aClass: car('Mercedes A Class', ['Mercedes-Benz', 'A Class', 2019, 40_000], 16_000),
  cClass: car('Mercedes C Class', ['Mercedes-Benz', 'C Class', 2019, 40_000], 21_000),
  scania: car(
    'Scania R450',
    ['Scania', 'R450', 2015, 640_000],
    31_000,
    { fuel: 'diesel', emissionClass: 'euro-6', payload: 18_000 },
    { subcategory: 'trucks' },
  ),
  rental: flat('Bright and quiet', 'rent-month', 2, 'Old Town', 1400),
  owned: flat('With a river view', 'sale', 3, 'Harbour', 250_000, 80),
  heater: thing('Diesel heater'),
  cover: thing('Truck bed cover'),
  sofa: thing('Green sofa', { description: 'Fits in a small truck.', price: 0 }),
  carpet: thing('Wool carpet'),
  tent: thing('Part of a tent'),
  book: thing('The C++ book'),
  vitamin: thing('Vitamin C tablets'),
  bicycle: thing('中古の自転車です'),
  wheel: thing('自動車の回転ホイール'),
  lamp: thing('Headlight 2010-2013'),
  seat: thing('Child seat up to 18 kg, from 3 years'),
});

const german = boardOf('de-DE', {
  polo: car('Polo mit TÜV', ['Volkswagen', 'Polo', 2010, 125_000], 3900, {
    fuel: 'petrol',
    body: 'hatchback',
  }),
  zoe: car('Zoe, praktisch', ['Renault', 'Zoe', 2020, 140_000], 9000, { fuel: 'electric', colour: 'red' }),
  man: car(
    'MAN TGX 18.470',
    ['MAN', 'TGX', 2018, 500_000],
    40_000,
    { fuel: 'diesel' },
    { subcategory: 'trucks' },
  ),
  altbau: flat('Altbauwohnung mit Südbalkon und Einbauküche', 'rent-month', 2, 'Neukölln', 900),
  mitte: flat('Hell, 2 Bäder, alle Zimmer ruhig', 'rent-month', 3, 'Mitte', 1500, 80),
  kauf: flat('Kapitalanlage', 'sale', 2, 'Mitte', 300_000),
  rad: thing('Damenfahrrad mit Streifen'),
  kuehl: thing('Kühlschrank'),
  kuehl2: thing('Alter Kuehlschrank'),
  tisch: thing('Esstische'),
});

const finds = (board) => (q, expected) => {
  expect(board.keys(q).sort()).toEqual(expected.split(' ').filter(Boolean).sort());
  expect(board.search(q).query.correctedQuery).toBeUndefined();
};

// prettier-ignore
it.each(Object.entries({
  trucks: 'scania cover sofa', lorry: 'scania cover sofa', hgv: 'scania', apartment: 'rental owned', apartments: 'rental owned',
  'flat to rent': 'rental', 'flats for sale': 'owned', rent: 'rental', 'audi cars for sale': 'a4 a6', 'flat in old town': 'rental',
  'golf diesel': 'golf5', sedan: 'a4', 'gray audi': 'a4', 'euro 6': 'scania', 'scania 2015 euro 6': 'scania', 'station wagon': 'a6',
  'used golf': 'golf4 golf5', 'free sofa': 'sofa', 'diesel heater': 'heater', 'truck bed cover': 'cover', settee: 'sofa',
  'audi a4 2008': 'a4', 'audi a4': 'a4', 'mercedes a class': 'aClass', 'a class': 'aClass',
  '2 bedroom flat': 'rental', 'two-bed apartment': 'rental', '3+ rooms': 'owned', 'flat 75 m²': 'owned', 'flat over 60 sqm': 'owned',
  'golf under 3000': 'golf4 golf5', 'golf under 2000': 'golf4', 'audi up to €4,500': 'a4', 'audi 5k or less': 'a4', 'golf 2-5k': 'golf5',
  'golf between 2000 and 8000': 'golf5 golf6', 'golf < 3000': 'golf4 golf5', 'golf 3000 euro': 'golf4 golf5', 'golf under': 'golf4 golf5 golf6',
  'golf from 2008': 'golf5 golf6', 'golf after 2008': 'golf6', 'golf 2008+': 'golf5 golf6', 'golf 2008 or older': 'golf4 golf5',
  '2010-2013': 'golf6 a6 lamp', 'audi from 2005 to 2010': 'a4', 'golf 2008 max 5000': 'golf5', 'golf from 2005 up to 5000': 'golf5',
  'golf under 160 000 km': 'golf5 golf6', 'golf under 80k miles': 'golf6', 'golf mileage under 150000': 'golf6', 'golf 66 kw': 'golf5',
  'truck 18 t': 'scania', 'child seat up to 18 kg': 'seat', 'seat from 3 years': 'seat',
  'golf 1.6': 'golf4', 'golf 1,6': 'golf4', 'golf 1': '', 'golf 4': 'golf4', 'golf IV': 'golf4', 'golf v': 'golf5', 'golf vi': 'golf6',
  'looking for a cheap audi': 'a4 a6', 'rent a flat': 'rental', 'vitamin a tablets': '', 'mercedes s class': '', 'flat in riverton': 'rental owned',
  'golf 2008 model': 'golf5', "'08 golf": 'golf5', 'golf 2008-12': 'golf5 golf6', 'golf no older than 2012': 'golf6', '2 or 3 rooms': 'rental owned',
  'golf 2008 year': 'golf5', 'audi colour grey': 'a4', 'diesel powered golf': 'golf5', 'golf colour': '', 'golf mk4': 'golf4', 'golf 2000 ono': 'golf4',
  'golf 2008/2012': 'golf5 golf6', 'golf model 2008': 'golf5', 'golf up to about 2000': 'golf4', 'good low mileage audi': 'a6',
  'golf 2002 €2000': 'golf4', 'golf 3000 € 2008': 'golf5',
  'golf for 3000': 'golf4 golf5', 'headlight for 2010': 'lamp', 'golf for under three grand': 'golf4 golf5', 'golf from 2008 onwards': 'golf5 golf6',
  'golf no older than 15 years': 'golf6', 'golf under 19 years old': 'golf5 golf6', 'golf older than 19 years': 'golf4', 'golf not after 2008': 'golf4 golf5',
  'golf petrol or diesel': 'golf4 golf5', 'audi saloon or estate under 5000': 'a4', 'vw golf or audi a4': 'golf4 golf5 golf6 a4',
  'a4 or a6': 'a4 a6', 'golf 4 or golf 5': 'golf4 golf5', 'golf for 2500-3000': 'golf5', 'golf for about 3000': 'golf5', 'sofa, carpet or tent': 'sofa carpet tent', 'audi, scania or vw diesel': 'scania golf5', 'golf not diesel': 'golf4 golf6', 'audi except estate': 'a4',
  'big audi estate': 'a6', 'old golf': 'golf4 golf5 golf6', 'small carpet': '', 'old town': 'rental', 'golf mark 4': 'golf4',
  'flat under 1200k': 'rental owned',
  'c++': 'book', 自転車: 'bicycle', 車: 'bicycle wheel',
  merced: 'aClass cClass', 'golf dies': 'golf5', 'audi car': 'a4 a6', 'wool car': '', carp: 'carpet', the: 'book', '???': '',
}))('in English, %s', finds(english));

// prettier-ignore
it.each(Object.entries({
  lkw: 'man', benziner: 'polo', kleinwagen: 'polo', elektroauto: 'zoe', 'rotes auto': 'zoe', gebrauchtwagen: 'polo zoe',
  'wohnung mieten': 'altbau mitte', eigentumswohnung: 'kauf', '2 zimmer neukölln': 'altbau', '2 zimmer neukoelln': 'altbau',
  '2-Zimmer-Wohnung in Mitte': 'kauf', dreizimmerwohnung: 'mitte', '2-3 zimmer bis 1.000 €': 'altbau',
  'auto bis 130000 km': 'polo', 'auto bis 130 tkm': 'polo', 'auto ab bj 2015': 'zoe', 'auto von 3000 bis 5000': 'polo', 'tgx 18.470': 'man',
  '2010er polo': 'polo', 'auto bj. 10': 'polo', 'auto ez 05/2010': 'polo', 'auto von 2010': 'polo', 'wohnung bis 900 € kalt': 'altbau',
  'auto für 4000': 'polo', 'auto nicht älter als 10 jahre': 'zoe', 'polo oder zoe': 'polo zoe', 'wohnung ohne balkon': 'mitte kauf', 'alter polo': 'polo',
  'polo bzw. zoe': 'polo zoe', 'wohnung nicht in mitte': 'altbau', 'lkw ohne': 'man',
  fahrrad: 'rad', fahrräder: 'rad', küche: 'altbau', tisch: 'tisch', reifen: '', tuev: 'polo',
  kuehlschrank: 'kuehl kuehl2', kühlschrank: 'kuehl kuehl2', 'altbau balkon': 'altbau', 'balkon altbau': 'altbau',
}))('in German, %s', finds(german));

const choices = boardOf('en-IE', {
  golf: car('VW Golf', ['Volkswagen', 'Golf', 2010, 1], 2500, { fuel: 'diesel', colour: 'red' }),
  newGolf: car('New VW Golf', ['Volkswagen', 'Golf', 2024, 1], 9000, { fuel: 'petrol', colour: 'black' }),
  polo: car('VW Polo', ['Volkswagen', 'Polo', 2012, 1], 4000, { fuel: 'petrol', colour: 'white' }),
  focus: car('Ford Focus', ['Ford', 'Focus', 2012, 1], 4500, { fuel: 'diesel' }),
  bmw: car('BMW 3 Series', ['BMW', '3 Series', 2012, 1], 4500, { fuel: 'hybrid' }),
  a4: car('Audi A4', ['Audi', 'A4', 2012, 1], 4500),
  oldTown: flat('Bright', 'rent-month', 2, 'Old Town', 900),
  harbour: flat('Quiet', 'rent-month', 3, 'Harbour', 900),
  northSide: flat('Sunny', 'rent-month', 4, 'North Side', 900),
  smallHeater: thing('Small gas heater'),
  largeHeater: thing('Large gas heater'),
  smallShirt: thing('Small polo shirt'),
  largeShirt: thing('Large polo shirt'),
  leatherSofa: thing('Leather sofa'),
  fabricSofa: thing('Fabric sofa'),
  oakTable: thing('Oak table'),
  pineTable: thing('Pine table'),
  toys: thing('Toys for under 3 years'),
});

// prettier-ignore
it.each(Object.entries({
  'small gas heater': 'smallHeater', 'large polo shirt': 'largeShirt', 'small polo': 'polo smallShirt', 'old focus or small bmw': 'focus bmw',
  'flat in old town or harbour': 'oldTown harbour', 'flat in harbour or north side': 'harbour northSide', 'audi a4 or bmw 3 series': 'a4 bmw',
  'golf or ford focus': 'golf newGolf focus', 'ford focus or golf': 'golf newGolf focus', 'vw golf or polo': 'golf newGolf polo',
  'vw polo or ford focus or audi a4': 'polo focus a4', 'golf diesel or polo petrol': 'golf polo', 'golf under 3000 or focus under 5000': 'golf focus',
  'leather sofa or oak table': 'leatherSofa oakTable', 'oak or pine table': 'oakTable pineTable', 'pine table or sofa': 'pineTable',
  'vw petrol/diesel': 'golf newGolf polo', 'vw 2010 or 2024': 'golf newGolf', '2 or 4 rooms': 'oldTown northSide',
  'vw not polo': 'golf newGolf', 'flat not in old town': 'harbour northSide', 'vw not red or black': 'polo', 'golf but not a diesel': 'newGolf',
  'golf not diesel or focus': 'newGolf focus', 'golf not': 'golf newGolf', 'toys under 3 years': 'toys',
}))('among choices, %s', finds(choices));

it.each([
  ['golf under 3 years', [{ range: 'year', min: 2024 }]],
  ['toys under 3 years', []],
  ['sofa under 3 years', []],
])('shows an age as a limit only for vehicles: %s', (q, limits) => {
  expect(choices.search(q).query.reading.needs.flatMap(({ limit }) => limit ?? [])).toEqual(limits);
});

const namesakes = boardOf('de-DE', {
  passat: car('VW Passat', ['Volkswagen', 'Passat', 2010, 1], 1),
  mistyped: car('VW Pasat', ['Volkswagen', 'Passat', 2010, 1], 1),
  focus: car('Ford Focus', ['Ford', 'Focus', 2010, 1], 1),
  withPlant: car('Ford mit Ficus', ['Ford', 'Focus', 2010, 1], 1),
  plant: thing('Ficus'),
  corsaB: car('Corsa B', ['Opel', 'Corsa', 1999, 1], 1),
  corsaC: car('Corsa C', ['Opel', 'Corsa', 2003, 1], 1),
  cClass: car('Mercedes C 180', ['Mercedes-Benz', 'C-Klasse', 2003, 1], 1),
  eClass: car('Mercedes E 200', ['Mercedes-Benz', 'E-Klasse', 2003, 1], 1),
  citroeen: car('Citroeen C4', ['Citroën', 'C4', 2005, 1], 1),
  citroen: car('Citroën C3', ['Citroën', 'C3', 2005, 1], 1),
  bmw: car('BMW 316i', ['BMW', '3er', 1995, 1], 1),
  golf: car('Golf IV', ['Volkswagen', 'Golf', 2000, 1], 1),
});

// prettier-ignore
it.each(Object.entries({
  pasat: 'passat mistyped', ficus: 'withPlant plant', 'corsa c': 'corsaC', 'opel c': 'corsaB corsaC', 'mercedes e-klasse': 'eClass',
  '3er': 'bmw', '99er opel': 'corsaB', '4er golf': 'golf', 'opel bj 99': 'corsaB',
}))('among near namesakes, %s', finds(namesakes));

it.each([
  [english, 'scnia', 'scania'],
  [english, 'Glof deisel under €3,000', 'golf diesel under €3,000'],
  [english, 'apartmnet', 'apartment'],
  [choices, 'golf or fokus', 'golf or focus'],
  [choices, 'golf except deisel', 'golf except diesel'],
  [namesakes, 'opel korsa', 'opel corsa'],
  [namesakes, 'citreon', 'citroën'],
  [german, 'einbaukche', 'einbauküche'],
])('corrects one typo in a word (%#)', (board, typed, corrected) => {
  expect(board.search(typed).query.correctedQuery).toBe(corrected);
  expect(board.keys(typed)).toEqual(board.keys(corrected));
  expect(board.keys(typed)).not.toEqual([]);
});

it('corrects alike whatever the filters, so that a count equals its list', () => {
  const { total, facets } = countsOf(english.search('scnia', { category: 'transport', subcategory: 'cars' }));
  expect({ total, ...facets }).toMatchObject({ total: 0, subcategory: [{ value: 'trucks', count: 1 }] });
});

it('puts first the ads that are the thing, then title matches, then the rest', () => {
  expect(english.keys('truck', { sort: 'relevance' })).toEqual(['scania', 'cover', 'sofa']);
});

it.each([
  ['trucks', 'trucks'],
  ['golf 1.6', 'cars'],
  ['diesel', undefined],
])('takes %s to mean the subcategory %s', (q, subcategory) => {
  expect(countsOf(english.search(q)).meant?.subcategory).toBe(subcategory);
});

it.each([
  ['golf sedan', {}, { words: 'sedan', query: 'q=golf', count: 3 }],
  ['sofa not leather', {}, { words: 'not leather', query: 'q=sofa', count: 1 }],
  ['audi under 100', {}, { words: 'under 100', query: 'q=audi', count: 2 }],
  ['audi under 9 km on the clock', {}, { words: 'under 9 km on the clock', query: 'q=audi', count: 2 }],
  ['audi', { choices: { fuel: ['gas'] } }, { filter: 'fuel', query: 'q=audi', count: 2 }],
  ['sofa', { category: 'transport' }, { filter: 'category', query: 'q=sofa', count: 1 }],
])('names what to drop from %s %o', (q, filters, wider) => {
  expect(countsOf(english.search(q, filters)).wider).toMatchObject(wider);
});

describe('suggestions', () => {
  it.each([
    ['lor', { label: 'Trucks', count: 1, query: 'category=transport&subcategory=trucks' }],
    ['vw', { label: 'Volkswagen', count: 3, query: 'category=transport&make=Volkswagen' }],
    [
      'gol',
      {
        label: 'Volkswagen Golf',
        count: 3,
        query: 'category=transport&subcategory=cars&make=Volkswagen&model=Golf',
      },
    ],
    ['a4', { label: 'Audi A4', count: 1 }],
    ['golf diesel', { label: '“golf diesel” in Cars', count: 1 }],
  ])('start with the likeliest for %s', (typed, first) =>
    expect(suggest(english.view, typed)[0]).toMatchObject(first),
  );

  it('leave out what has no ads', () => expect(suggest(english.view, 'motorcyc')).toEqual([]));
});

it('reads any text without failing, and counts what it lists', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 5 }),
    fc.nat(3000).map(String),
    fc.constantFrom(
      'golf',
      'under',
      'or',
      'not',
      'small',
      '/',
      'from',
      'to',
      'bis',
      'km',
      '€',
      'k',
      '+',
      '-',
      'a',
      'zimmer',
      '000',
      'constructor',
      '½',
      '9'.repeat(30),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(english, german),
      fc.array(piece, { maxLength: 6 }),
      fc.constantFrom(' ', ''),
      (board, pieces, gap) => {
        const q = pieces.join(gap).toWellFormed();
        const selection = board.search(q, NO_FILTERS);
        expect(countsOf(selection).total).toBe(selection.matches.size());
        expect(suggest(board.view, q).length).toBeLessThanOrEqual(6);
      },
    ),
    { seed: 12, numRuns: 1500 },
  );
});
