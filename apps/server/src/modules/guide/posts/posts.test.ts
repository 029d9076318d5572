import { expect, test } from 'vitest';
import { serverForTests } from '../../../test/server';
import { commentKind, reviewKind } from './post-kinds';

const server = serverForTests();
const members = (count) => Promise.all(Array.from({ length: count }, () => server.member()));

const review = ({ token }, targetId, rating, fields = {}) =>
  server.call('PUT', '/reviews', {
    token,
    body: { targetType: 'organisation', targetId, rating, text: 'Worth a visit.', ...fields },
  });
const comment = ({ token }, targetId, text = 'Hello') =>
  server.call('POST', '/comments', { token, body: { targetType: 'news', targetId, text } });
const hide = (kind, id) =>
  server.db
    .transaction()
    .execute((trx) => kind.takeDown(trx, { id, moderatorId: '', reason: 'Spam' }, server.context));

async function ratingOf(id) {
  const { ratingAvg, ratingCount } = await server.get(`/organisations/${id}`);
  return [ratingAvg, ratingCount];
}

test('reviews written and edited at once leave one for each member, and the true average', async () => {
  const writers = await members(8);
  await Promise.all(
    writers.flatMap((writer) => [1, 3, 5].map((stars) => review(writer, 'sample-lido', stars))),
  );
  const reviews = await server.all('/reviews?targetType=organisation&targetId=sample-lido');
  expect(reviews.map(({ userId }) => userId).sort()).toEqual(writers.map(({ id }) => id).sort());
  expect(await ratingOf('sample-lido')).toEqual([
    reviews.reduce((sum, { rating }) => sum + rating, 0) / 8,
    8,
  ]);
});

test('the rating and the comment count follow hiding, bans and deleted accounts', async () => {
  const [hidden, banned, leaver, stayer] = await members(4);
  const posts = [];
  for (const [index, writer] of [hidden, banned, leaver, stayer].entries()) {
    posts.push([
      (await review(writer, 'sample-eastgate', index + 1)).body,
      (await comment(writer, 'sample-story-1')).body,
    ]);
  }
  const totals = async () => [
    ...(await ratingOf('sample-eastgate')),
    (await server.get('/news/sample-story-1')).commentCount,
  ];
  const setBan = (bannedAt) =>
    server.db.updateTable('members').set({ bannedAt }).where('id', '=', banned.id).execute();
  expect(await totals()).toEqual([2.5, 4, 4]);

  await hide(reviewKind, posts[0][0].id);
  await hide(commentKind, posts[0][1].id);
  expect((await review(hidden, 'sample-eastgate', 5)).body.status).toBe('pending');
  expect(await totals()).toEqual([3, 3, 3]);

  await setBan(new Date());
  expect(await totals()).toEqual([3.5, 2, 2]);
  expect((await comment(banned, 'sample-story-1')).status).toBe(403);

  await server.ok('DELETE', '/me', leaver);
  expect(await totals()).toEqual([4, 1, 1]);

  await setBan(null);
  expect(await totals()).toEqual([3, 2, 2]);
});

test('a block hides posts from the blocker alone, and a report reaches both kinds', async () => {
  const [author, reader] = await members(2);
  const posts = {
    review: (await review(author, 'sample-glasshouse', 2)).body,
    comment: (await comment(author, 'sample-story-2')).body,
  };
  for (const [targetType, { id: targetId }] of Object.entries(posts)) {
    await server.ok('POST', '/reports', {
      token: reader.token,
      body: { targetType, targetId, reason: 'spam' },
    });
  }
  expect(await reviewKind.find([posts.review.id], server.context)).toMatchObject([
    { title: 'Glasshouse Gardens', isPublic: true, facts: { Rating: '2 of 5' } },
  ]);
  await server.ok('PUT', `/me/blocks/${author.id}`, reader);
  for (const path of [
    '/reviews?targetType=organisation&targetId=sample-glasshouse',
    '/comments?targetType=news&targetId=sample-story-2',
  ]) {
    expect(await server.all(path, reader.token)).toEqual([]);
    expect(await server.all(path)).toHaveLength(1);
  }
});

test('only its author can delete a post', async () => {
  const [author, other] = await members(2);
  const paths = [
    `/reviews/${(await review(author, 'sample-heron-park', 4)).body.id}`,
    `/comments/${(await comment(author, 'sample-story-3')).body.id}`,
  ];
  for (const path of paths) {
    expect((await server.call('DELETE', path, other)).status).toBe(404);
    expect((await server.call('DELETE', path, author)).status).toBe(204);
  }
  expect(await ratingOf('sample-heron-park')).toEqual([0, 0]);
});

test('a refusal names every faulty field, and an unknown target is not found', async () => {
  const [author] = await members(1);
  expect((await review(author, 'sample-lido', 6, { text: ' short ' })).body.errors).toEqual([
    { path: 'rating', message: 'Choose from 1 to 5 stars' },
    { path: 'text', message: 'Enter at least 10 characters' },
  ]);
  expect((await review(author, 'sample-lido', 4, { targetType: 'event' })).status).toBe(404);
  expect((await comment(author, 'sample-story-4', '🙂'.repeat(1000))).status).toBe(201);
  expect((await comment(author, 'sample-story-4', 'a'.repeat(1001))).status).toBe(400);
  expect((await comment({}, 'sample-story-4')).status).toBe(401);
});

test('a member gets 30 comments an hour, and they page without gaps or repeats', async () => {
  const [author] = await members(1);
  const answers = await Promise.all(
    Array.from({ length: 33 }, (_, n) => comment(author, 'sample-story-5', `No. ${n}`)),
  );
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(3);
  const listed = await server.all('/comments?targetType=news&targetId=sample-story-5');
  expect([listed.length, new Set(listed.map(({ id }) => id)).size]).toEqual([30, 30]);
  await server.setClock(Date.now() + 61 * 60_000);
  expect((await comment(author, 'sample-story-5')).status).toBe(201);
});
