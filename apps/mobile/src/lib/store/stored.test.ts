import fc from 'fast-check';

import firstState from '../../../test/fixtures/saved-state-0.1.0.json';
import secondState from '../../../test/fixtures/saved-state-0.2.0.json';
import { openCache } from './saved-cache';
import { storedSchema } from './stored';

const released = (key, savedState = firstState) =>
  Object.fromEntries(
    Object.entries(JSON.parse(savedState[`persist:${key}`])).map(([name, json]) => [name, JSON.parse(json)]),
  );

const [draft] = released('kept', secondState).member.drafts;
const draftsOf = (...drafts) => storedSchema.kept.parse({ member: { drafts } }).member.drafts;

test.each([
  ['0.1.0', firstState],
  ['0.2.0', secondState],
])('all that release %s stored opens unchanged', async (_version, state) => {
  const { _persist, ...kept } = released('kept', state);
  expect(storedSchema.kept.parse(kept)).toMatchObject(kept);
  expect(await openCache(released('cache', state))).toEqual(released('cache', state));
});

test('so do the values that its fixture lacks', () => {
  const hourly = [{ time: '09:00', temp: 4, condition: 'fog' }];
  const days = [{ date: '2027-01-06', tempMin: 1, tempMax: 9, condition: 'rain', hourly }];
  const uploaded = { id: 'p', url: '/photos/p.jpg', thumbUrl: '/photos/p.thumb.jpg' };
  const stored = {
    device: { forecast: { updatedAt: '2027-01-06T06:00:00Z', isSample: false, days } },
    member: {
      drafts: [
        { ...draft, ad: { id: 'a', status: 'active' }, photos: [{ key: '1', uploaded }, { key: '2' }] },
      ],
      'form-drafts': { 'review event 1': { rating: 4, text: 'Half typed' } },
      'recent-searches': ['sofa'],
      'watched-ticket': 't',
    },
  };
  const review = { fields: { rating: '4', text: 'Half typed' }, replaced: { rating: [''], text: [''] } };
  expect(storedSchema.kept.parse(stored)).toMatchObject({
    ...stored,
    member: { ...stored.member, 'form-drafts': { 'review event 1': review } },
  });
});

test('a draft outlives any fault beside it', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (junk) => {
      const member = {
        drafts: [junk, draft],
        'form-drafts': junk,
        'recent-searches': junk,
        'last-raised-notice': junk,
        'watched-ticket': junk,
      };
      for (const device of [junk, { city: junk, forecast: junk, 'emergency-numbers': junk }]) {
        const opened = storedSchema.kept.parse({ device, member, ownerId: junk });
        expect(opened.member.drafts).toEqual([draft]);
        expect(opened.device).toEqual({ 'emergency-numbers': { numbers: [], takenAt: 0 } });
      }
    }),
    { seed: 11, numRuns: 200 },
  );
});

test('a faulty field or photo costs a draft only that', () => {
  const values = { ...draft.values, title: 7, vehicle: { ...draft.values.vehicle, model: null } };
  expect(draftsOf({ ...draft, step: -1, values, photos: [null, { key: '1', uploaded: 'lost' }] })).toEqual([
    { ...draft, step: 0, values: { ...draft.values, title: '' }, photos: [{ key: '1' }] },
  ]);
});

test('a faulty reply leaves the cache with its tags, and the others stay', async () => {
  const cache = released('cache');
  const { 'me(undefined)': me, ...others } = cache.queries;
  const opened = await openCache({
    ...cache,
    queries: { ...others, 'me(undefined)': { ...me, data: null } },
  });
  expect(opened.queries).toEqual(others);
  expect(opened.provided.tags.Me).toBeUndefined();
});
