import { ATTRIBUTES } from '@city-guide/contract/board/catalogue';
import { kindsWithin } from '@city-guide/contract/board/scope';
import { catalogue as german } from '@city-guide/contract/texts/de/shared/catalogue';
import { catalogue as english } from '@city-guide/contract/texts/en/shared/catalogue';
import { expect, it } from 'vitest';
import { sofa, truck } from '../../../test/board';
import { boardInMemory } from '../../../test/board-in-memory';

it.each([
  ['en-IE', english],
  ['de-DE', german],
])('finds every option by its label in %s', (locale, labels) => {
  const cases = ATTRIBUTES.flatMap(({ key, options = [], category, only }) =>
    options
      .filter((option) => option !== 'other')
      .map((option) => ({
        ...kindsWithin({ category, subcategory: only?.[0] })[0],
        attributes: { [key]: key === 'features' ? [option] : option },
        label: labels.value[key][option],
      })),
  );
  const { titles } = boardInMemory(
    locale,
    cases.map((ad, at) => sofa({ ...ad, title: `Z${at}`, description: '' })),
  );
  const missed = cases.filter(({ label, attributes }, at) => {
    const choices = Object.fromEntries(
      Object.entries(attributes).map(([key, value]) => [key, [value].flat()]),
    );
    return !titles(label, { choices }).includes(`Z${at}`);
  });
  expect(missed).toEqual([]);
});

const ads = [
  truck({
    title: 'Alpha',
    attributes: {
      power: 480,
      wheelFormula: '6x4',
      vat: 'deductible',
      features: ['tail-lift'],
      sellerType: 'business',
    },
  }),
  truck({
    title: 'Bravo',
    subcategory: 'cars',
    attributes: { doors: 5, seats: 7, previousOwners: 1, inspectionUntil: '2028-03', damage: 'damaged' },
  }),
  sofa({
    title: 'Delta',
    category: 'real-estate',
    subcategory: 'flats',
    attributes: { rooms: 2.5, extraCosts: 161.49, features: ['lift', 'pets-allowed'] },
  }),
  sofa({ title: 'Table', attributes: { type: 'furniture', district: 'Mitte' } }),
  sofa({ title: 'Nokia', subcategory: 'electronics', attributes: { type: 'phones' } }),
  sofa({ title: 'Parka', subcategory: 'clothing', attributes: { size: 'XL' } }),
  sofa({ title: 'Oak doors', subcategory: 'tools' }),
].map((ad) => ({ ...ad, description: '' }));
const boards = { en: boardInMemory('en-IE', ads), de: boardInMemory('de-DE', ads) };

it.each([
  ['en', ['Alpha'], '480 hp; 353 kW; truck 6x4; liftgate; plus vat; dealer'],
  ['en', ['Bravo'], '5 door; 7 seater; one owner; nct; mot until 2028; inspection valid until 2028; crashed'],
  ['en', ['Delta'], '2.5 rooms; apartment with elevator; pet friendly; service charge under €200'],
  ['en', ['Table'], 'furniture; table in mitte'],
  ['en', ['Parka'], 'size xl; parka xl'],
  ['en', ['Oak doors'], 'doors under 100; diy'],
  ['en', [], 'sofa; iphone; size m; 6x2; mot until 2029; 2 rooms; service charge under €100'],
  ['de', ['Alpha'], '480 PS; Lkw mit LBW; Händler'],
  ['de', ['Bravo'], '5-Türer; 1. Hand; TÜV bis 2028; Unfallwagen'],
  ['de', ['Delta'], '2,5 Zimmer; Wohnung mit Fahrstuhl; Nebenkosten bis 200 €'],
  ['de', [], 'Sofa; iPhone'],
])('in %s, finds %j by: %s', (language, titles, queries) => {
  for (const q of queries.split('; ')) expect.soft(boards[language].titles(q), q).toEqual(titles);
});
