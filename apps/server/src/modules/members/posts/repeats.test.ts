import { beforeEach, expect, it } from 'vitest';
import { sofa } from '../../../test/board';
import { newEmployer, resume, vacancy } from '../../../test/jobs';
import { serverForTests } from '../../../test/server';

const server = serverForTests();

let token;
beforeEach(async () => void ({ token } = await newEmployer(server)));

const send = (method, path, body?, headers?) => server.call(method, path, { token, body, headers });
const comment = (fields = {}) => ({
  targetType: 'news',
  targetId: 'sample-story-1',
  text: 'Good news.',
  ...fields,
});
const review = (fields = {}) => ({
  targetType: 'organisation',
  targetId: 'sample-stone-oven',
  rating: 4,
  text: 'A pleasant place.',
  ...fields,
});
const STALE = { status: 409, body: { code: 'stale-revision' } };

it.each([
  ['/ads', '/me/ads?', sofa, 'description'],
  ['/resumes', '/me/resumes?', resume, 'experience'],
  ['/vacancies', '/me/vacancies?', vacancy, 'description'],
  ['/comments', '/comments?targetType=news&targetId=sample-story-1&', comment, 'text'],
])('POST %s makes one post for one key of one member', async (path, list, make, field) => {
  const headers = { 'idempotency-key': 'tap' };
  const replies = await Promise.all([1, 2, 3].map(() => send('POST', path, make(), headers)));
  const { id } = replies[0]!.body;
  expect(replies).toMatchObject(Array(3).fill({ status: 201, body: { id } }));
  expect(await send('POST', path, make({ [field]: 'Other words' }), headers)).toMatchObject({
    status: 422,
    body: { code: 'idempotency-conflict', instance: `/api/v1${path}/${id}` },
  });

  const other = await newEmployer(server);
  expect((await server.ok('POST', path, { token: other.token, body: make(), headers })).id).not.toBe(id);
  expect((await server.ok('POST', path, { token, body: make() })).id).not.toBe(id);
  expect(await server.all(`${list}key=tap`, token)).toMatchObject([{ id }]);
  expect(await server.all(`${list}key=another`, token)).toEqual([]);
  expect((await server.call('GET', `${list}key=tap`)).status).toBe(401);
});

it.each([
  ['/ads', sofa, 'description'],
  ['/resumes', resume, 'experience'],
  ['/vacancies', vacancy, 'description'],
  ['/reviews', review, 'text'],
])('PUT %s refuses a stale revision, and needs none', async (path, make, field) => {
  const isReview = path === '/reviews';
  const { body: first } = await (isReview
    ? send('PUT', `${path}?revision=0`, make())
    : send('POST', path, make()));
  const save = (query, text) =>
    send('PUT', (isReview ? path : `${path}/${first.id}`) + query, make({ [field]: text }));
  expect((await save('?revision=1', 'From the second phone')).body.revision).toBe(2);
  expect(await save('?revision=1', 'From the first phone')).toMatchObject(STALE);
  expect(await save('?revision=0', 'From the first phone')).toMatchObject(STALE);
  expect((await save('?revision=two', 'From the first phone')).status).toBe(400);
  expect((await save('', 'From a program')).body).toMatchObject({ revision: 3, [field]: 'From a program' });
});

it('neither deletes nor overwrites, as a draft, an ad that has been submitted', async () => {
  const { body: draft } = await send('POST', '/ads', sofa({ draft: true }));
  await send('POST', `/ads/${draft.id}/submit`);
  const asDraft = `/ads/${draft.id}?revision=${draft.revision}&status=draft`;
  expect(await send('DELETE', asDraft)).toMatchObject(STALE);
  expect(await send('PUT', asDraft, sofa({ title: 'Something else' }))).toMatchObject(STALE);
  expect(await server.all(`/me/ads?id=${draft.id}`, token)).toMatchObject([
    { status: 'pending', title: draft.title },
  ]);
});
