import { valuesFrom } from '@/lib/drafts/draft';

import { lineOf, takesPrice } from './line';
import { reducePosting, startPosting } from './posting';

const opened = (fields = {}, rest = {}) =>
  startPosting({
    draft: { key: 'k', step: 1, values: valuesFrom(fields), photos: [], replaced: {}, updatedAt: 0, ...rest },
  });
const after = (state, ...actions) => actions.reduce(reducePosting, state);
const typed = (fields) => ({ type: 'typed', fields });
const added = (key, index?) => ({ type: 'photoAdded', photo: { key }, index });
const keysOf = ({ draft }) => draft.photos.map(({ key }) => key).join('');
const GOLF = {
  category: 'transport',
  subcategory: 'cars',
  'vehicle.make': 'Volkswagen',
  'vehicle.model': 'Golf',
  'vehicle.year': '2015',
};

test('a field counts as changed only while it differs', () => {
  const changed = after(
    opened({ price: '1200' }),
    typed({ price: '9' }),
    typed({ price: '90', 'attributes.deal': 'sale' }),
  );
  expect(changed.draft.replaced).toEqual({ price: ['1200'], 'attributes.deal': [''] });
  expect(after(changed, typed({ price: '1200', 'attributes.deal': '' })).draft.replaced).toEqual({});
});

test.each([
  ['', 'Volkswagen Golf, 2016'],
  ['Volkswagen Golf, 2015', 'Volkswagen Golf, 2016'],
  ['vw Golf, 2015', 'Volkswagen Golf, 2016'],
  ['Lovely vw Golf, 2015', 'Lovely vw Golf, 2015'],
])('with another year, the title "%s" becomes "%s"', (title, next) => {
  expect(after(opened({ ...GOLF, title }), typed({ 'vehicle.year': '2016' })).draft.values.title).toBe(next);
});

test('the title follows a make that is typed key by key, and can be emptied', () => {
  const keys = ['l', 'land', 'land ', 'land r', 'land rover'].map((make) => typed({ 'vehicle.make': make }));
  const state = after(opened({ category: 'transport' }), ...keys, typed({ 'vehicle.year': '2015' }));
  expect(state.draft.values.title).toBe('Land Rover, 2015');
  expect(after(state, typed({ title: '' })).draft.values.title).toBe('');
});

describe('the first line', () => {
  const lineTyped = (text) => ({ type: 'lineTyped', text });
  const lineTaken = (price?, details?) => ({ type: 'lineTaken', price, details });
  const flat = after(
    opened(),
    lineTyped('Flat with balcony €900 ono'),
    lineTaken(
      { title: 'Flat with balcony', price: '900', priceType: 'negotiable' },
      { 'attributes.features': 'balcony', 'attributes.rooms': '2' },
    ),
  );

  test('is shown with its price until the title is rewritten', () => {
    expect(lineOf(flat.draft)).toBe('Flat with balcony €900 ono');
    expect(lineOf(after(flat, typed({ title: 'Sunny flat' })).draft)).toBe('Sunny flat');
    expect(after(flat, lineTaken()).draft).toEqual(flat.draft);
  });

  test('takes its price back when it changes, and leaves one that the seller typed', () => {
    const changed = after(flat, lineTyped('House'));
    expect(changed.draft.values).toMatchObject({ title: 'House', price: '', priceType: 'fixed' });
    for (const [state, price] of [
      [flat, '950'],
      [changed, '900'],
    ])
      expect(after(state, typed({ price }), lineTyped('Villa')).draft.values.price).toBe(price);
  });

  test('gives way to the next line’s details, except where the seller has changed one', () => {
    const changed = after(flat, typed({ 'attributes.rooms': '3' }), lineTyped('House for sale'));
    expect(after(changed, lineTaken()).draft.values.attributes).toEqual({ features: 'balcony', rooms: '3' });
    expect(
      after(changed, lineTaken(undefined, { 'attributes.deal': 'sale' })).draft.values.attributes,
    ).toEqual({ features: '', rooms: '3', deal: 'sale' });
  });

  test('may price only a new ad that has no price', () => {
    const edit = opened({ intent: 'wanted' }, { ad: { id: 'a', status: 'active' } });
    const forms = [opened(), opened({ price: '300' }), opened({ priceType: 'free' }), edit];
    expect(forms.map(({ draft }) => takesPrice(draft))).toEqual([true, false, false, false]);
  });
});

test('photos are moved, removed and put back in their place, up to the limit', () => {
  const three = after(opened(), added('a'), added('b'), added('c'));
  expect(keysOf(after(three, { type: 'photoMoved', from: 0, to: 2 }))).toBe('bca');
  expect(keysOf(after(three, { type: 'photoRemoved', key: 'b' }, added('b', 1), added('b', 1)))).toBe('abc');
  expect(keysOf(after(three, ...[...'defghijkl'].map((key) => added(key))))).toBe('abcdefghij');
});

test('a late upload does not bring a removed photo back', () => {
  const late = { type: 'photoStored', photo: { key: 'a', uploaded: { id: 'p' } } };
  expect(after(opened(), added('a'), { type: 'photoRemoved', key: 'a' }, late).draft).toEqual(opened().draft);
});

test('while it sends, the seller changes nothing, uploads still count, and any refusal unlocks it', () => {
  const sending = after(opened({ price: '1200' }), added('a'), { type: 'sendingBegan' });
  expect(after(sending, typed({ price: '9' }), added('b'), { type: 'stepped', step: 'category' })).toBe(
    sending,
  );
  const photo = { key: 'a', uploaded: { id: 'p' } };
  expect(after(sending, { type: 'photoStored', photo }).draft.photos).toEqual([photo]);
  expect(after(sending, { type: 'refused' }, typed({ price: '9' })).draft.values.price).toBe('9');
});

test('a refusal leads to the earliest step with a fault', () => {
  const faults = ['phone', 'vehicle.year', 'photoIds.0'].map((path) => ({ path, message: 'Wrong' }));
  expect(after(opened({}, { step: 3 }), { type: 'refused', faults })).toMatchObject({
    faults,
    draft: { step: 1 },
  });
});

test('only a posted ad lists the changes that it opens with', () => {
  const restored = (status) =>
    opened({ price: '9' }, { ad: { id: 'a', status }, replaced: { price: ['1200'] } }).restored;
  expect([restored('active'), restored('draft')]).toEqual([['price'], []]);
});
