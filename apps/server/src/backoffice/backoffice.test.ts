import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { acquireEverything } from '../test/belongings';
import { boardOf, picture, sofa, truck } from '../test/board';
import { visit } from '../test/browser';
import { BACKOFFICE_KEY } from '../test/client';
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
  await server.db.deleteFrom('marks').execute();
  seller = await server.member();
});

const pageOf = (ad) => `/posts/ad/${ad.id}`;
const ownView = (ad) => server.get(`/ads/${ad.id}`, seller.token);
const queue = () => server.all('/backoffice/queue', office.token);
const latestNotice = async () => (await server.get('/me/notices', seller.token)).items[0];
const wordsOn = async (path) => (await office.open(path)).text.replace(/<[^>]+>/g, '');
const boardIds = async () => (await server.all('/ads')).map(({ id }) => id);

async function report(targetType, { id }, token?, fields = {}) {
  const body = { targetType, targetId: id, reason: 'scam', note: 'Asked for a deposit', ...fields };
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

  test('rejects several at once for one reason, and keeps the ticks while that is missing', async () => {
    const ads = [await board.post(seller.token), await board.post(seller.token, sofa())];
    const ticks = ads.map(({ id, revision }) => ['post', `ad ${id} ${revision}`]);
    const refused = await office.send('/reject', ticks);
    expect([refused.status, refused.text.match(/ checked/g).length]).toEqual([400, 2]);
    await office.send('/reject', [...ticks, ['preset', 'It is spam.'], ['note', 'Stop it.']]);
    for (const ad of ads) expect((await ownView(ad)).rejectionReason).toBe('It is spam. Stop it.');
  });

  test('has tabs for flagged and clean posts, and a decision stays within its tab', async () => {
    const post = (title, description = '') => board.post(seller.token, sofa({ title, description }));
    const [linked, clean, phoned] = [
      await post('Red sofa', 'www.example.com'),
      await post('Blue sofa'),
      await post('Grey sofa', 'Ring 085 012 3456'),
    ];
    await report('ad', await board.publish(seller.token));
    expect(await wordsOn('')).toContain('All 4Reported 1Flagged 2Clean 1');
    expect(await office.listed('?show=clean')).toEqual([`ad/${clean.id}`]);
    expect(await office.listed('?show=flagged')).toEqual([`ad/${linked.id}`, `ad/${phoned.id}`]);
    const { location } = await office.send(`${pageOf(linked)}?show=flagged`, {
      action: 'approve',
      revision: 1,
    });
    expect(location).toContain(`${pageOf(phoned)}?show=flagged`);
  });

  test('is listed by the API, and deciding between its pages skips nothing', async () => {
    const live = await board.publish(seller.token, truck({ description: 'Ring 085 012 3456' }));
    const waiting = [];
    while (waiting.length < 22)
      waiting.push(
        await board.post((await server.member()).token, sofa({ title: `Sofa ${waiting.length}` })),
      );
    await report('ad', live);
    const {
      items: [reported, ...first],
      nextCursor,
    } = await server.get('/backoffice/queue', BACKOFFICE_KEY);
    expect(reported).toMatchObject({
      type: 'ad',
      id: live.id,
      revision: live.revision,
      isWaiting: false,
      flags: [{ code: 'phone-in-text' }],
      reports: [{ reason: 'scam', note: 'Asked for a deposit' }],
    });
    for (const item of first) expect((await board.decide(item, 'approve')).status).toBe(200);
    const rest = await server.get(`/backoffice/queue?cursor=${nextCursor}`, BACKOFFICE_KEY);
    expect([...first, ...rest.items].map(({ id }) => id)).toEqual(waiting.map(({ id }) => id));
    expect(rest.nextCursor).toBeNull();
  });

  test('corrects a subcategory while approving, where the attributes allow it, and tells the seller', async () => {
    const ad = await board.post(seller.token, truck({ attributes: { emissionClass: 'euro-6' } }));
    const offered = [...(await office.open(pageOf(ad))).text.matchAll(/<option value="([^"]+)"/g)];
    expect(offered.map((option) => option[1])).toEqual(['transport/buses']);
    expect((await board.decide(ad, 'approve', { moveTo: 'goods/kids' })).status).toBe(400);
    await office.send(pageOf(ad), { action: 'approve', revision: ad.revision, moveTo: 'transport/buses' });
    expect(await server.all('/ads?subcategory=buses')).toMatchObject([{ id: ad.id }]);
    const reason = 'A moderator moved it to Transport › Buses.';
    expect(await latestNotice()).toMatchObject({ kind: 'approved', reason });
    expect(await wordsOn('/audit')).toContain(reason);
  });

  test.each([{ title: 'Gold sofa' }, { subcategory: 'kids' }])(
    'shows the price that came with the edit %o, and a rejection leaves the earlier one',
    async (change) => {
      const ad = await board.publish(seller.token, sofa({ price: 100 }));
      const { revision } = await board.edit(seller.token, ad, sofa({ ...change, price: 5 }));
      for (const path of ['', pageOf(ad)])
        expect((await office.open(path)).text).toContain('Price</th><td>€100</td><td><ins>€5</ins>');
      await office.send(pageOf(ad), {
        action: 'reject',
        revision,
        preset: 'The price or the details are misleading.',
      });
      expect(await server.get(`/ads/${ad.id}`)).toMatchObject({
        title: 'Green sofa',
        price: 100,
        previousPrice: null,
      });
    },
  );

  test('records a verdict on an edit as one on the edit', async () => {
    const ad = await board.publish(seller.token, sofa());
    await board.decide(await board.edit(seller.token, ad, sofa({ title: 'Gold sofa' })), 'reject', {
      reason: 'No',
    });
    expect(await wordsOn('/audit')).toContain('Rejected an edit of the ad “Green sofa”');
    expect(await wordsOn(`/members/${seller.id}`)).toContain('Rejected0Edits rejected1');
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

  test('reach the queue with a new reason, where one member still counts once', async () => {
    const ad = await board.publish(seller.token);
    const { token } = await server.member();
    await report('ad', ad, token);
    await office.send(pageOf(ad), { action: 'dismiss' });
    await report('ad', ad, token, { reason: 'spam', note: 'Posted daily' });
    await report('ad', ad, token, { reason: 'prohibited', note: 'It is stolen' });
    expect(await queue()).toMatchObject([
      { reports: [{ reason: 'prohibited', earlier: [{ reason: 'spam' }] }] },
    ]);
    expect((await office.open('')).text).toContain('>1 report<');
    expect(await wordsOn(pageOf(ad))).toMatch(/Posted daily.*It is stolen/);
  });

  test('can be made again once the ad was taken down and republished', async () => {
    const ad = await board.publish(seller.token);
    const { token } = await server.member();
    await report('ad', ad, token);
    await board.decide(ad, 'take-down', { reason: 'Scam' });
    await board.decide((await board.act(seller.token, ad, 'submit')).body, 'approve');
    await report('ad', ad, token);
    expect(await queue()).toMatchObject([{ id: ad.id, reports: [{ reason: 'scam' }] }]);
  });

  test('stay open if they arrive after the page that dismisses the others', async () => {
    const ad = await board.publish(seller.token);
    await report('ad', ad);
    const [, lastReport] = /name="lastReport" value="(\d+)"/.exec((await office.open(pageOf(ad))).text);
    await report('ad', ad, undefined, { note: 'Came later' });
    expect((await office.send(pageOf(ad), { action: 'dismiss', lastReport })).location).toContain(pageOf(ad));
    expect(await queue()).toMatchObject([{ reports: [{ note: 'Came later' }] }]);
  });

  test('stay on the seller’s record, and beside their next ad, when the ad is deleted', async () => {
    const ad = await board.publish(seller.token, sofa());
    await report('ad', ad);
    await server.ok('DELETE', `/ads/${ad.id}`, seller);
    for (const path of [`/members/${seller.id}`, pageOf(await board.post(seller.token))])
      expect(await wordsOn(path)).toMatch(
        /Asked for a depositOn the ad “Green sofa”.*deleted it before a decision/,
      );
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
      expect(await latestNotice()).toMatchObject({
        kind: 'taken-down',
        targetType: type,
        targetId: post.id,
        reason: 'It is spam.',
      });
    }
    expect(await wordsOn('/audit')).toMatch(
      /Took down a review of “.*Took down a comment on “.*Took down the résumé “Welder”/,
    );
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

test('search finds ads and members by phone, and by a link with more after its id', async () => {
  const ad = await board.post(seller.token, sofa({ phone: '085 012 3456' }));
  await board.post((await server.member()).token);
  const links = ['/', `?utm_source=${'x'.repeat(300)}`, '/?from=/a/b#top'].map(
    (end) => `${server.url}/ads/${ad.id}${end}`,
  );
  for (const text of ['0850123456', '+353 85 012 3456', ...links]) {
    const query = `?q=${encodeURIComponent(text)}`;
    expect(await office.listed(`/ads${query}`)).toEqual([`ad/${ad.id}`]);
    expect((await office.open(`/members${query}`)).text.match(/(?<=members\/)[\w-]+/g)).toEqual([seller.id]);
  }
});

test('a review that replaces a hidden one, edited or posted afresh, waits for a moderator', async () => {
  const target = { targetType: 'organisation', targetId: 'sample-lido' };
  const write = (text) => server.ok('PUT', '/reviews', { ...seller, body: { ...target, rating: 1, text } });
  const shown = () => server.all(`/reviews?${new URLSearchParams(target)}`);
  const { id } = await write('A rude review.');
  await office.send(`/posts/review/${id}`, { action: 'take-down', preset: 'Abusive.' });
  expect((await write('A rude review!')).status).toBe('pending');
  await server.ok('DELETE', `/reviews/${id}`, seller);
  expect((await write('A rude review?')).status).toBe('pending');
  expect(await shown()).toEqual([]);

  const [seen] = await queue();
  const approve = ({ id, revision }) => office.send(`/posts/review/${id}`, { action: 'approve', revision });
  await write('A fair review.');
  expect((await approve(seen)).status).toBe(409);
  await approve((await queue())[0]);
  expect(await shown()).toMatchObject([{ text: 'A fair review.' }]);
  expect(await latestNotice()).toMatchObject({ kind: 'approved', targetType: 'review' });
  expect((await write('A fairer review.')).status).toBe('visible');
});

test('an employer is told once that a vacancy has expired', async () => {
  const { vacancy } = await acquireEverything(server, seller.token);
  await server.db.deleteFrom('noticeSettings').execute();
  await server.db
    .updateTable('vacancies')
    .set({ expiresAt: new Date(0) })
    .execute();
  await Promise.all([latestNotice(), latestNotice()]);
  const notices = await server.all('/me/notices', seller.token);
  expect(notices.filter(({ kind }) => kind === 'expired')).toMatchObject([
    { targetId: vacancy.id, subject: vacancy.title },
  ]);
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
