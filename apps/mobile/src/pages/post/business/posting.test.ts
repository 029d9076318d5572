import { valuesFrom } from '@/lib/drafts/draft';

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
