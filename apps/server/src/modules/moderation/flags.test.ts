import { MINUTE } from '@city-guide/contract/common/durations';
import fc from 'fast-check';
import { hash } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { boardOf, sofa, truck } from '../../test/board';
import { newEmployer, resume, vacancy } from '../../test/jobs';
import { newModerator } from '../../test/office';
import { serverForTests } from '../../test/server';
import { textFlagger } from './flags';
import { markEarlierOffences } from './marks';

const server = serverForTests();
const board = boardOf(server);
let office, seller, other;

beforeEach(async () => {
  for (const table of ['members', 'marks', 'auditTrail'] as const)
    await server.db.deleteFrom(table).execute();
  [office, seller, other] = [await newModerator(server), await server.member(), await newEmployer(server)];
});

const codesOn = async ({ id }) =>
  (await server.all('/backoffice/queue', office.token))
    .find((item) => item.id === id)
    .flags.map(({ code }) => code);
const codesOf = async (member, ad) => codesOn(await board.post(member.token, ad));

describe('a listed word', () => {
  const found = (text, words) => textFlagger(words, 'IE')(text).map((flag) => flag.text);

  test('matches whole words only, whatever the case and accents', () => {
    expect(found('A RÉPLICA gunmetal watch', ['replica', 'gun', '!!!'])).toEqual(['Listed word: replica']);
  });

  test('is found beside any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (before, after) => {
        expect(found(`${before} wire-transfer ${after}`, ['Wire transfer'])).toContain(
          'Listed word: Wire transfer',
        );
      }),
      { seed: 1 },
    );
  });
});

describe('the same text', () => {
  const description =
    'Every lorry in our yard is inspected, serviced and sold with three months of warranty. We take your old one in part exchange and deliver anywhere.';
  const lorry = (title, mileageKm, fields = {}) =>
    truck({ title, description, vehicle: { make: 'DAF', year: 2015, mileageKm }, ...fields });

  test('is not a dealer’s footer, nor a title that many vehicles share', async () => {
    expect(await codesOf(seller, lorry('DAF XF tractor', 1000))).toEqual([]);
    expect(await codesOf(seller, lorry('DAF XF tractor', 2000))).toEqual([]);
    expect(await codesOf(seller, lorry('DAF CF tipper', 3000))).toEqual([]);
    expect(await codesOf(other, lorry('DAF LF box', 4000))).toEqual([]);
    expect(await codesOf(other, lorry('DAF CF tipper', 3000))).toEqual(['same-text']);
  });

  test('is not a footer that many sellers put under different vehicles', async () => {
    for (const n of [1, 2, 3]) await board.post((await server.member()).token, lorry(`DAF XF ${n}`, n));
    expect(await codesOf(seller, lorry('DAF XF 4', 4))).toEqual([]);
  });

  test('is another seller’s description, also with other case, punctuation and a new ending', async () => {
    await board.publish(seller.token, lorry('DAF XF tractor', 1000));
    const reworded = `${description.toUpperCase().replaceAll('.', ' !')} Deposit first.`;
    expect(await codesOf(other, lorry('A bargain', 5, { description: reworded }))).toEqual(['same-text']);
  });

  test('is the seller’s own ad again, unless that one is sold', async () => {
    const first = await board.publish(seller.token);
    const second = await board.post(seller.token);
    expect(await codesOn(second)).toEqual(['same-text']);
    await board.act(seller.token, first, 'sold');
    expect(await codesOn(second)).toEqual([]);
  });
});

test('a price is odd only beyond the spread of similar ads', async () => {
  await board.load([20, 40, 60, 100, 150, 200, 400].map((price) => sofa({ price })));
  expect(await codesOf(seller, sofa({ title: 'Small stool', price: 10 }))).toEqual([]);
  expect(await codesOf(seller, sofa({ title: 'Small table', price: 90_000 }))).toEqual(['odd-price']);
});

describe('a photo', () => {
  const scene = (name) =>
    sharp(hash('sha512', name, 'buffer'), { raw: { width: 8, height: 8, channels: 1 } })
      .resize(1200, 900, { fit: 'fill' })
      .jpeg()
      .toBuffer();
  const shrunk = async (name) =>
    sharp(await scene(name))
      .resize(350)
      .jpeg({ quality: 40 })
      .toBuffer();
  const postWith = async ({ token }, title, bytes) =>
    board.post(token, sofa({ title, photoIds: [(await board.upload(token, bytes)).body.id] }));

  test('is known again after resizing and recompressing', async () => {
    await postWith(seller, 'The original', await scene('yard'));
    expect(await codesOn(await postWith(other, 'The copy', await shrunk('yard')))).toEqual(['same-photo']);
    expect(await codesOn(await postWith(other, 'Another one', await scene('road')))).toEqual([]);
  });

  test('that was stored without a fingerprint is compared in the background', async () => {
    await postWith(seller, 'The original', await scene('barn'));
    await server.context.photos.remove(`${(await board.photo(seller.token)).id}.thumb.jpg`);
    await server.db.updateTable('photos').set({ fingerprint: null, likeness: null }).execute();
    const copy = await postWith(other, 'The copy', await shrunk('barn'));
    await server.setClock(Date.now() + MINUTE);
    expect(await codesOn(copy)).toEqual(['same-photo']);
    expect(await server.db.selectFrom('photos').select('id').where('likeness', 'is', null).execute()).toEqual(
      [],
    );
  });
});

describe('what an offender used', () => {
  const ban = (action = 'ban') => office.send(`/members/${seller.id}`, { action, reason: 'Scams' });
  const removed = async (ad) =>
    (await board.decide(await board.publish(seller.token, ad), 'take-down', { reason: 'Scam' })).body;

  test('marks a banned member’s phone on any post, until the ban is lifted, and past the account’s deletion', async () => {
    await server.ok('POST', '/resumes', { token: seller.token, body: resume() });
    const posts = [
      await board.post(other.token),
      await server.ok('POST', '/vacancies', { token: other.token, body: vacancy() }),
    ];
    const codes = async () => (await Promise.all(posts.map(codesOn))).flat();
    await ban();
    expect(await codes()).toEqual(['known-phone', 'known-phone']);
    await ban('unban');
    expect(await codes()).toEqual([]);
    await ban();
    await server.ok('DELETE', '/me', seller);
    expect(await codes()).toEqual(['known-phone', 'known-phone']);
  });

  test('marks an ad that was taken down, and its phone for other accounts until it is approved again', async () => {
    const resubmitted = (await board.act(seller.token, await removed(truck()), 'submit')).body;
    const others = await board.post(other.token, sofa());
    expect([await codesOn(resubmitted), await codesOn(others)]).toEqual([
      ['taken-down-before'],
      ['known-phone'],
    ]);
    await board.decide(resubmitted, 'approve');
    expect(await codesOn(others)).toEqual([]);
  });

  test('marks an ad that was taken down, deleted and posted afresh', async () => {
    await server.ok('DELETE', `/ads/${(await removed(truck())).id}`, seller);
    expect(await codesOf(seller, truck())).toEqual(['taken-down-before']);
    expect(await codesOf(seller, sofa())).toEqual([]);
  });

  test('is marked at the first start after an upgrade too', async () => {
    await removed(truck({ description: 'I am abroad, so a courier brings it once you have paid.' }));
    await board.post(seller.token, sofa({ phone: '085 012 3456' }));
    await ban();
    await server.db.deleteFrom('marks').execute();
    await server.db.deleteFrom('storedValues').where('name', '=', 'earlier-offences-marked').execute();
    await markEarlierOffences(server.context);
    const copy = truck({
      description: 'I am abroad, so a courier brings it once you have paid.',
      phone: '085 012 3456',
    });
    expect(await codesOf(other, copy)).toEqual(['known-phone', 'taken-down-before', 'same-text']);
  });
});
