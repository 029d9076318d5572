import { DAY } from '@city-guide/contract/common/durations';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { boardOf, sofa } from '../../../test/board';
import { serverForTests } from '../../../test/server';
import { newDraft } from './posting';
import { pricedLive } from './prices';

const server = serverForTests();
const board = boardOf(server);

let token, id;
beforeEach(async () => void ({ token, id } = await server.member()));

const pass = (days) => server.setClock(server.context.clock.now().getTime() + days * DAY);
const flat = (deal, price) =>
  sofa({ category: 'real-estate', subcategory: 'flats', attributes: { deal }, price });
const reject = (ad) => board.decide(ad, 'reject', { reason: 'The price misleads' });

async function expectShown(ad, shown) {
  expect(await server.get(`/ads/${ad.id}`)).toMatchObject(shown);
  expect(await server.all(`/ads?seller=${id}`)).toMatchObject([shown]);
}

async function pricedInTurn(first, ...later) {
  const ad = await board.publish(token, sofa({ price: first }));
  for (const price of later) await board.edit(token, ad, sofa({ price }));
  return ad;
}

describe('the price of another offer', () => {
  it.each([
    ['rent to sale', flat('rent-month', 1400), flat('sale', 250000)],
    ['sale to rent', flat('sale', 250000), flat('rent-month', 1400)],
    ['one subcategory to another', sofa(), sofa({ subcategory: 'kids', price: 20 })],
  ])('waits for review, from %s, and is no drop', async (_, before, after) => {
    const ad = await board.publish(token, before);
    const unchanged = { price: before.price, previousPrice: null, attributes: ad.attributes };
    const edited = await board.edit(token, ad, after);
    expect(edited.edit.price).toBe(after.price);
    await expectShown(ad, unchanged);
    await reject(edited);
    await expectShown(ad, unchanged);
    await board.decide(await board.edit(token, ad, after), 'approve');
    await expectShown(ad, { price: after.price, previousPrice: null });
  });

  it('goes with its edit when the expired ad is submitted', async () => {
    const ad = await board.publish(token, flat('sale', 250000));
    await board.edit(token, ad, flat('rent-month', 1400));
    await pass(31);
    await board.decide((await board.act(token, ad, 'submit')).body, 'approve');
    await expectShown(ad, { price: 1400, previousPrice: null, attributes: { deal: 'rent-month' } });
  });
});

describe('"was"', () => {
  it.each([
    [[1200, 12000, 1200], null],
    [[1300, 12000, 1200], 1300],
    [[100, 90, 80], 90],
    [[80, 0], 80],
    [[80, 0, 50], null],
  ])('after the prices %j is %s', async ([first, ...later], previousPrice) => {
    await expectShown(await pricedInTurn(first, ...later), { previousPrice });
  });

  it('lapses after 30 days, in lists too', async () => {
    const ad = await pricedInTurn(100, 80);
    await pass(29);
    await board.act(token, ad, 'renew');
    await expectShown(ad, { previousPrice: 100 });
    await pass(2);
    await expectShown(ad, { price: 80, previousPrice: null });
  });

  it('counts the price of an expired ad, and none that was only in review', async () => {
    const ad = await pricedInTurn(100);
    await pass(31);
    await board.edit(token, ad, sofa({ price: 70 }));
    await board.decide(await board.edit(token, ad, sofa({ price: 60 })), 'approve');
    await expectShown(ad, { price: 60, previousPrice: 100 });
  });

  it('is the lowest price of the last 30 days, or is left out after very many', () => {
    const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 400 }), fc.constantFrom(0, 0, 0, 0, 0.1, 4)), {
      maxLength: 150,
      size: 'max',
    });
    fc.assert(
      fc.property(steps, (changes) => {
        const content = { title: '', description: '', phone: '', photoIds: [], attributes: {} };
        let now = new Date(0);
        let ad = newDraft('', { content, price: 200, priceType: 'fixed', isDraft: false }, now);
        const ended: { price: number; at: number }[] = [];
        for (const [price, days] of changes) {
          if (price === ad.price) continue;
          now = new Date(now.getTime() + days * DAY);
          ended.push({ price: ad.price!, at: now.getTime() });
          ad = pricedLive(ad, { price, priceType: 'fixed' }, now);
          const lowest = Math.min(
            ...ended.filter(({ at }) => at > now.getTime() - 30 * DAY).map((each) => each.price),
          );
          if (ended.length <= 50 || ad.previousPrice !== null)
            expect(ad.previousPrice).toBe(lowest > price ? lowest : null);
          expect(Object.keys(ad.earlierPrices).length).toBeLessThanOrEqual(51);
        }
      }),
      { seed: 13, numRuns: 60 },
    );
  });
});

it('takes back the price that came with a rejected edit, and never counts it', async () => {
  const ad = await pricedInTurn(100);
  const edited = await board.edit(token, ad, sofa({ title: 'Nearly free sofa', price: 5 }));
  await expectShown(ad, { price: 5 });
  expect((await reject(edited)).body.revision).toBeGreaterThan(edited.revision);
  await expectShown(ad, { price: 100, previousPrice: null });
  await board.edit(token, ad, sofa({ price: 90 }));
  await expectShown(ad, { price: 90, previousPrice: 100 });
});
