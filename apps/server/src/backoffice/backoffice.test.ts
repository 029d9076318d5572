import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { acquireEverything } from '../test/belongings';
import { boardOf, picture, sofa, truck } from '../test/board';
import { visit } from '../test/browser';
import { newModerator } from '../test/office';
import { serverForTests } from '../test/server';

const server = serverForTests();
let board, office, seller;

beforeAll(async () => {
  board = boardOf(server);
  office = await newModerator(server);
});
beforeEach(async () => {
  await sql`delete from members where id <> ${office.id}`.execute(server.db);
  seller = await server.member();
});

const pageOf = (ad) => `/posts/ad/${ad.id}`;
const ownView = (ad) => server.get(`/ads/${ad.id}`, seller.token);
const boardIds = async () => (await server.all('/ads')).map(({ id }) => id);

async function report(targetType, { id }, token?) {
  const body = { targetType, targetId: id, reason: 'scam', note: 'Asked for a deposit' };
  return server.call('POST', '/reports', { token: token ?? (await server.member()).token, body });
}

describe('the queue', () => {
  test('is oldest first with reported posts on top, and leaves out drafts', async () => {
    const [first, second] = [await board.post(seller.token), await board.post(seller.token, sofa())];
    const draft = await board.post(seller.token, { ...truck(), draft: true });
    const live = await board.publish(seller.token);
    await report('ad', live);
    expect(await office.listed()).toEqual([live, first, second].map(({ id }) => `ad/${id}`));
    expect(await office.listed('?show=reported')).toEqual([`ad/${live.id}`]);
    expect((await office.open('')).text).toMatch(/All 3.*Reported 1.*Ads 3.*Vacancies 0/);
    expect((await office.open(pageOf(draft))).status).toBe(404);
  });

  test('moves to the next post after each decision, and gives the seller the reason with the note', async () => {
    const [first, second] = [await board.post(seller.token), await board.post(seller.token, sofa())];
    const approved = await office.send(pageOf(first), { action: 'approve', revision: first.revision });
    expect(approved.location).toContain(pageOf(second));
    const rejection = { action: 'reject', revision: second.revision };
    expect((await office.send(pageOf(second), rejection)).text).toContain('Write the reason');
    const rejected = await office.send(pageOf(second), {
      ...rejection,
      preset: 'Wrong category.',
      note: 'Try Kids.',
    });
    expect(rejected.location).toBe(`${server.url}/backoffice`);
    expect(await boardIds()).toEqual([first.id]);
    expect(await ownView(second)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Wrong category. Try Kids.',
    });
  });

  test('refuses a decision on a revision that has changed, keeping the note', async () => {
    const ad = await board.post(seller.token);
    await board.edit(seller.token, ad, truck({ title: 'Something unseen' }));
    const { status, text } = await office.send(pageOf(ad), {
      action: 'reject',
      revision: ad.revision,
      note: 'My note',
    });
    expect(status).toBe(409);
    expect(text).toMatch(/has changed this ad.*Something unseen.*My note/s);
    expect((await ownView(ad)).status).toBe('pending');
  });

  test('approves several at once, but for one that has changed', async () => {
    const ads = [
      await board.post(seller.token),
      await board.post(seller.token),
      await board.post(seller.token),
    ];
    await board.edit(seller.token, ads[1], truck({ title: 'Something unseen' }));
    const done = await office.send(
      '/approve',
      ads.map(({ id, revision }) => ['post', `ad ${id} ${revision}`]),
    );
    expect(decodeURIComponent(done.headers.get('set-cookie'))).toContain('Approved 2. Skipped 1');
    expect(await boardIds()).toEqual([ads[2].id, ads[0].id]);
  });

  test('shows an edit as before and after, and markup as text', async () => {
    const ad = await board.publish(seller.token);
    await board.edit(seller.token, ad, truck({ description: '<script>1</script>' }));
    for (const path of ['', pageOf(ad)]) {
      const { text } = await office.open(path);
      expect(text).toContain('<td>One owner.</td><td><ins>&lt;script>1&lt;/script></ins></td>');
      expect(text).not.toContain('<script>1');
    }
  });
});

describe('flags', () => {
  const flagsOn = async (ad) =>
    [...(await office.open(pageOf(ad))).text.matchAll(/badge warning">([^<]+)/g)]
      .map((flag) => flag[1])
      .filter((flag) => flag !== 'Pending');

  test('are absent from an ordinary ad', async () => {
    expect(await flagsOn(await board.post(seller.token))).toEqual([]);
  });

  test('name copied text and photos, listed words and an odd price, and decide nothing', async () => {
    await office.send('/words', { words: 'Wire Transfer\r\nreplica' });
    const description =
      'Payment by wire transfer only, since I am abroad. The lorry will be delivered to your door.';
    const bytes = await picture(80, 60, '#aa3311').jpeg().toBuffer();
    const post = async (token, fields) =>
      board.post(
        token,
        truck({ description, photoIds: [(await board.upload(token, bytes)).body.id], ...fields }),
      );
    await board.load(Array.from({ length: 5 }, () => truck()));
    await post((await server.member()).token, {});
    const ad = await post(seller.token, { title: 'A bargain', price: 900 });
    expect(await flagsOn(ad)).toEqual([
      'Listed word: Wire Transfer',
      'Same text as another ad of another seller',
      'Same photo as another ad of another seller',
      'Price far below similar ads, which ask about €31,500',
    ]);
    expect((await ownView(ad)).status).toBe('pending');
  });
});

test('a price is compared only with ads of the same deal that name one', async () => {
  const flat = (deal, price) =>
    sofa({ category: 'real-estate', subcategory: 'flats', price, attributes: { deal } });
  await board.load(
    [0, 1500, 300_000].flatMap((price) =>
      Array(price === 1500 ? 5 : 8).fill(flat(price > 1500 ? 'sale' : 'rent-month', price)),
    ),
  );
  const pageFor = async (price) =>
    (await office.open(pageOf(await board.post(seller.token, flat('rent-month', price))))).text;
  expect(await pageFor(1400)).not.toContain('Price far');
  expect(await pageFor(9000)).toContain('Price far above similar ads, which ask about €1,500');
});

describe('reports', () => {
  test('count once for each member, hide nothing, and do not return once dismissed', async () => {
    const ad = await board.publish(seller.token);
    const { token } = await server.member();
    const answers = await Promise.all(Array.from({ length: 5 }, () => report('ad', ad, token)));
    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(204));
    expect((await office.open('')).text).toContain('>1 report<');
    expect(await boardIds()).toEqual([ad.id]);
    await office.send(pageOf(ad), { action: 'dismiss' });
    await report('ad', ad, token);
    expect(await office.listed()).toEqual([]);
  });

  test('are refused on one’s own post and on one that is not public', async () => {
    expect((await report('ad', await board.publish(seller.token), seller.token)).body.code).toBe('own-post');
    expect((await report('ad', await board.post(seller.token))).status).toBe(404);
  });

  test('lead to a take-down for every kind of post', async () => {
    const owned = await acquireEverything(server, seller.token);
    for (const type of ['ad', 'vacancy', 'resume', 'comment', 'review']) {
      const post = owned[type];
      expect((await report(type, post)).status).toBe(204);
      expect(await office.listed()).toEqual([`${type}/${post.id}`]);
      expect((await office.open(`/posts/${type}/${post.id}`)).text).toContain('Asked for a deposit');
      await office.send(`/posts/${type}/${post.id}`, { action: 'take-down', preset: 'It is spam.' });
      expect(await office.listed()).toEqual([]);
      expect((await report(type, post)).status).toBe(404);
    }
  });

  test('leave the queue with a deleted post, and with a take-down by key, which is recorded too', async () => {
    const [deleted, removed] = [await board.publish(seller.token), await board.publish(seller.token)];
    for (const ad of [deleted, removed]) await report('ad', ad);
    await server.ok('DELETE', `/ads/${deleted.id}`, { token: seller.token });
    await board.decide(removed, 'take-down', { reason: 'Stolen goods' });
    expect(await office.listed()).toEqual([]);
    expect((await office.open('/audit')).text).toMatch(/Took down.*Stolen goods.*The back-office key/s);
  });
});

test('search finds an ad by its words, by its title off the board, and by its link', async () => {
  const live = await board.publish(seller.token);
  const pending = await board.post(seller.token, sofa({ title: '100% wool_sofa' }));
  const find = (text) => office.listed(`/ads?q=${encodeURIComponent(text)}`);
  expect(await find('owner fh500')).toEqual([`ad/${live.id}`]);
  expect(await find('0% WOOL_')).toEqual([`ad/${pending.id}`]);
  expect(await find(`${server.url}/ads/${live.id}`)).toEqual([`ad/${live.id}`]);
});

test('a post without this session’s CSRF token changes nothing, and signing out ends the session', async () => {
  const ad = await board.post(seller.token);
  const other = await newModerator(server);
  const [, csrf] = (await other.open('')).text.match(/name="csrf" value="([^"]+)"/);
  for (const proof of [{}, { csrf }]) {
    const form = { action: 'approve', revision: ad.revision, ...proof };
    expect((await visit(`${server.url}/backoffice${pageOf(ad)}`, form, office.headers)).status).toBe(403);
  }
  expect(await boardIds()).toEqual([]);
  expect((await office.open('')).headers.get('content-security-policy')).not.toContain('unsafe');
  await other.send('/sign-out');
  expect((await other.open('')).location).toContain('/account/sign-in');
});
