import { API_PREFIX } from '@city-guide/contract/routes/route';
import { ROUTES } from '@city-guide/contract/routes/table';
import { beforeAll, describe, expect, it } from 'vitest';
import { acquireEverything } from './test/belongings';
import { newModerator } from './test/office';
import { serverForTests } from './test/server';

const server = serverForTests();

it('mounts every route of the table, and no other', async () => {
  const { paths } = await server.get('/openapi.json');
  const mounted = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(API_PREFIX, '').replace('{id}', ':id')}`,
    ),
  );
  expect(mounted.sort()).toEqual([...Object.keys(ROUTES), 'GET /openapi.json'].sort());
});

it('describes a time as the text that it is on the wire', async () => {
  const { paths } = await server.get('/openapi.json');
  const { schema } = paths['/api/v1/me'].get.responses[200].content['application/json'];
  expect(schema.properties.createdAt).toMatchObject({ type: 'string', format: 'date-time' });
});

it('answers 400 to a bad cursor, in every list', async () => {
  const { token } = await newModerator(server);
  await server.ok('PATCH', '/me', { token, body: { isEmployer: true } });
  const { paths } = await server.get('/openapi.json');
  const lists = Object.keys(paths)
    .filter(
      (path) =>
        paths[path].get?.parameters?.some(({ name }) => name === 'cursor') && !path.endsWith('/facets'),
    )
    .map((path) => path.replace(API_PREFIX, ''));
  const positions = [
    ['0000-01-01T00:00:00.000Z', 'a'],
    [`2026-01-01T00:00:00.${'1'.repeat(150)}Z`, 'a'],
    ['2026-02-30T00:00:00.000Z', 'a'],
    ['2026-01-01T00:00:00.000Z', '\0'],
    1e30,
    0.5,
    null,
  ];
  const cursors = [
    'nonsense',
    ...positions.map((position) => Buffer.from(JSON.stringify(position)).toString('base64url')),
  ];

  expect(lists).toEqual(expect.arrayContaining(['/ads', '/me/ads', '/vacancies', '/news', '/me/notices']));
  for (const list of lists) {
    const target = ['/comments', '/reviews'].includes(list) ? '&targetType=event&targetId=a' : '';
    for (const cursor of cursors) {
      const path = `${list}?cursor=${cursor}${target}`;
      expect((await server.call('GET', path, { token })).status, path).toBe(400);
    }
  }
});

describe('every kind of post', () => {
  let token, own;
  beforeAll(async () => {
    ({ token } = await server.member());
    own = await acquireEverything(server, token);
  });

  it.each(['/ads', '/vacancies', '/resumes', '/organisations'])(
    'is not found by punctuation alone in %s',
    async (list) => {
      expect((await server.get(`${list}?q=`, token)).items).not.toEqual([]);
      expect((await server.get(`${list}?q=???`, token)).items).toEqual([]);
    },
  );

  it.each(['ad', 'vacancy', 'resume', 'comment', 'review'])('is taken down only once: %s', async (type) => {
    const office = await newModerator(server);
    const takeDown = () =>
      office.send(`/posts/${type}/${own[type].id}`, { action: 'take-down', preset: 'It is spam.' });
    expect([(await takeDown()).status, (await takeDown()).status]).toEqual([303, 409]);
  });
});
