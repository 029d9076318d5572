import fc from 'fast-check';

import { changesOf, rebase, unchanged, withSent, withTyped } from './edit';

const asTyped = (fields) => fields;
const value = fc.constantFrom('', 'a', 'b');
const form = fc.record({ title: value, price: value });

test('each field ends as its one changer left it, and whatever another has changed is told', () => {
  fc.assert(
    fc.property(form, form, form, (base, mine, theirs) => {
      const { edit, elsewhere, conflicts } = rebase(withTyped(unchanged(base), mine), theirs, asTyped);
      for (const name of ['title', 'price']) {
        const isMine = mine[name] !== base[name];
        const isNews = theirs[name] !== base[name] && theirs[name] !== mine[name];
        const holds = (changes) => changes.some((change) => change.name === name);
        expect(edit.fields[name]).toBe(isMine ? mine[name] : theirs[name]);
        expect([holds(changesOf(edit)), holds(elsewhere), holds(conflicts)]).toEqual([
          isMine && mine[name] !== theirs[name],
          isNews,
          isNews && isMine,
        ]);
      }
    }),
    { seed: 13, numRuns: 300 },
  );
});

test('going back to the old value after an unanswered save is still a change', () => {
  const sent = withSent(withTyped(unchanged({ price: '1200' }), { price: '9' }));
  const { edit, elsewhere } = rebase(withTyped(sent, { price: '1200' }), { price: '9' }, asTyped);
  expect([changesOf(edit), elsewhere]).toEqual([[{ name: 'price', from: '9', to: '1200' }], []]);
});
