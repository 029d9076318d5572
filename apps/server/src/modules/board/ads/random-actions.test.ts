import { DAY } from '@city-guide/contract/common/durations';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boardOf, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';

const server = serverForTests();
const board = boardOf(server);

// Written out apart from the product's own table. An edit to a live ad is decided without a change of state.
const LEGAL = {
  edit: ['draft>pending', 'rejected>pending', 'expired>pending', 'pending>pending', 'active>active'],
  submit: ['draft>pending', 'rejected>pending', 'expired>pending'],
  renew: ['active>active', 'expired>active'],
  sold: ['active>sold', 'expired>sold'],
  approve: ['pending>active', 'active>active', 'expired>expired'],
  reject: ['pending>rejected', 'active>active', 'expired>expired'],
  'take-down': ['active>rejected', 'expired>rejected', 'sold>rejected'],
};

const anyStep = fc.record({
  action: fc.constantFrom(
    ...Object.keys(LEGAL),
    'edit',
    'approve',
    'approve',
    'renew',
    'post',
    'post',
    'draft',
    'delete',
    'wait',
  ),
  pick: fc.nat(5),
  isStale: fc.boolean(),
  days: fc.integer({ min: 1, max: 26 }),
});

it('never exceeds 20 places, makes an illegal move or shows unreviewed text', async () => {
  let texts = 0;
  const statusesSeen = new Set();
  const fresh = (fields = {}) => truck({ title: `Wording ${++texts}`, ...fields });

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 45, maxLength: 45 }), async (steps) => {
      const { id, token } = await server.member();
      const reviewed = new Set();
      await Promise.all(Array.from({ length: 19 }, () => board.post(token, fresh())));
      let ads = await server.all('/me/ads', token);

      for (const { action, pick, isStale, days } of steps) {
        const ad = ads[pick];
        const isDecision = ['approve', 'reject', 'take-down'].includes(action);
        const revision = ad.revision - Number(isStale && pick % 2);
        let reply;
        if (action === 'wait')
          server.context.clock.moveTo(new Date(server.context.clock.now().getTime() + days * DAY));
        else if (action === 'post' || action === 'draft')
          reply = await server.call('POST', '/ads', { token, body: fresh({ draft: action === 'draft' }) });
        else if (action === 'delete') reply = await server.call('DELETE', `/ads/${ad.id}`, { token });
        else if (action === 'edit')
          reply = await server.call('PUT', `/ads/${ad.id}`, { token, body: fresh() });
        else
          reply = isDecision
            ? await board.decide({ ...ad, revision }, action, { reason: 'Why' })
            : await board.act(token, ad, action);
        expect([undefined, 200, 201, 204, 409]).toContain(reply?.status);

        ads = await server.all('/me/ads', token);
        const after = ads.find((each) => each.id === ad.id);
        if (reply?.status === 409) expect(after).toEqual(ad);
        if (reply?.status === 200) expect(LEGAL[action]).toContain(`${ad.status}>${after.status}`);
        if (reply?.status === 200 && action === 'approve' && revision === ad.revision)
          reviewed.add((ad.edit ?? ad).title);
        expect(
          ads.filter(({ status }) => status === 'active' || status === 'pending').length,
        ).toBeLessThanOrEqual(20);

        const cards = await server.all(`/ads?seller=${id}`);
        expect(cards.map((card) => card.id).sort()).toEqual(
          ads
            .filter(({ status }) => status === 'active')
            .map((each) => each.id)
            .sort(),
        );
        const detail = await server.call('GET', `/ads/${ad.id}`);
        expect(detail.status).toBe(['active', 'sold', 'expired'].includes(after?.status) ? 200 : 404);
        for (const shown of JSON.stringify([cards, detail.body]).match(/Wording \d+/g) ?? [])
          expect(reviewed).toContain(shown);
        statusesSeen.add(after?.status);
      }
    }),
    { seed: 6, numRuns: 12, endOnFailure: true },
  );
  expect([...statusesSeen]).toEqual(
    expect.arrayContaining(['draft', 'pending', 'active', 'rejected', 'expired', 'sold']),
  );
});
