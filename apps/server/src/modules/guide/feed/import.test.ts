import { providerFeedSchema } from '@city-guide/contract/guide/feed';
import { beforeEach, expect, test } from 'vitest';
import { CONFIGURED_CITY, exampleFeed, placeRecord, pushBytes, pushFeed } from '../../../test/feed';
import { serverForTests } from '../../../test/server';
import { SECTION_TABLES } from './reading/sections';

const server = serverForTests({ env: CONFIGURED_CITY });
const REMOVING = { allowRemoval: true };
const placeIds = async () => (await server.all('/organisations')).map((place) => place.id);
const everyRow = () =>
  Promise.all(
    Object.values(SECTION_TABLES).map((table) =>
      server.db.selectFrom(table).selectAll().orderBy('id').execute(),
    ),
  );

beforeEach(async () => {
  await server.setClock('2027-03-05T15:00:00Z');
  await pushFeed(server, exampleFeed(), REMOVING);
});

test('the documented example follows the schema and loads whole', async () => {
  expect(providerFeedSchema.safeParse(exampleFeed()).error).toBeUndefined();
  expect(await pushFeed(server, exampleFeed())).toEqual({ imported: 15, skipped: [], skippedCount: 0 });
  expect((await server.get('/feed/schema.json')).properties.sessions.items.required).toEqual([
    'id',
    'eventId',
    'startsAt',
  ]);
});

test('repeating an import changes nothing', async () => {
  const before = await everyRow();
  await server.setClock('2027-03-05T18:00:00Z');
  await pushFeed(server, exampleFeed());
  expect(await everyRow()).toEqual(before);
});

test('a section that is present is replaced, an absent one stays, and news accumulates', async () => {
  await pushFeed(
    server,
    {
      sessions: exampleFeed().sessions.slice(1),
      promotions: [],
      news: [{ id: 7, title: 'Another' }],
    },
    REMOVING,
  );
  expect((await server.get('/events/metropolis')).sessions.map(({ id }) => id)).toEqual(['metropolis-12']);
  expect(await server.all('/promotions')).toEqual([]);
  expect(await placeIds()).toEqual(['corner-cafe', 'regal']);
  expect((await server.all('/news')).map(({ id }) => id)).toEqual(['7', '1042']);
});

test('a bad record is reported with its place and cause, and keeps its data while the others load', async () => {
  const report = await pushFeed(
    server,
    {
      organisations: [placeRecord('regal', { lat: 153 }), placeRecord('new'), placeRecord('new'), null],
      sessions: [
        { id: 'a', eventId: 'nothing', startsAt: '2027-03-05T10:00:00' },
        { id: 'b', eventId: 'metropolis', startsAt: '05/03/2027' },
      ],
      organizations: [],
      adSlots: {},
    },
    REMOVING,
  );
  expect(report.imported).toBe(1);
  expect(report.skipped.map(({ path, id, reason }) => `${path} ${id} ${reason}`)).toEqual([
    expect.stringMatching(/^organizations null No such section/),
    'adSlots null A section is a list of records',
    expect.stringMatching(/^organisations\[0\] regal lat: .*90/),
    'organisations[2] new organisations[1] has the same id',
    expect.stringMatching(/^organisations\[3\] null .*expected object/),
    'sessions[0] a eventId: There is no "nothing" among the events',
    expect.stringMatching(/^sessions\[1\] b startsAt: Give a time/),
  ]);
  expect(await placeIds()).toEqual(['new', 'regal']);
  expect((await server.get('/organisations/regal')).name).toBe('Regal Cinema');
  expect((await server.get('/events/metropolis')).sessions).toHaveLength(2);
});

test.each([
  ['no bytes', '', 400],
  ['cut short', '{"version":1,"organisations":[', 400],
  ['an error page', '<html>502\0</html>', 400],
  ['another version', '{"version":2,"organisations":[]}', 400],
  ['no records', '{"version":1,"organisations":[],"events":[]}', 200],
])('a feed with %s leaves the content as it was', async (_name, body, status) => {
  const before = await everyRow();
  expect((await pushBytes(server, '/backoffice/feed', body, 'application/json')).status).toBe(status);
  expect(await everyRow()).toEqual(before);
});

test('characters that the database cannot store cost nothing', async () => {
  const odd = 'a\0b\ud800\'"\\';
  const report = await pushFeed(
    server,
    {
      organisations: [placeRecord('odd', { name: odd })],
      news: [
        {
          id: 'odd',
          title: odd,
          body: `<p>${odd}&#0;&#xD800;</p>`,
          imageUrls: [odd],
          publishedAt: '2020-01-01T00:00:00Z',
        },
      ],
      [odd]: [],
    },
    REMOVING,
  );
  expect(report).toMatchObject({ imported: 2, skippedCount: 1 });
  expect((await server.get('/organisations/odd')).name).toBe('ab\'"\\');
});

test("a time without an offset is the city's", async () => {
  const { sessions } = await server.get('/events/metropolis');
  expect(sessions.map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-06T00:30:00.000Z',
    '2027-03-12T19:30:00.000Z',
  ]);
});

test('reads times and numbers as SQL and PHP exports write them, but no decimal comma', async () => {
  const session = (id, startsAt, price) => ({ id, eventId: 'metropolis', startsAt, price });
  const { dropped } = await pushFeed(
    server,
    {
      sessions: [
        session(1, '2027-03-06 19:30', '9.50'),
        session(2, '2027-03-07T19:30:00+0100', ''),
        session(3, '2027-03-08T19:30Z', '9,50'),
      ],
    },
    REMOVING,
  );
  expect(dropped).toMatchObject([{ id: '3', reason: expect.stringMatching(/^price: [^;]+$/) }]);
  expect((await server.get('/events/metropolis')).sessions).toMatchObject([
    { startsAt: '2027-03-07T00:30:00.000Z', price: 9.5 },
    { startsAt: '2027-03-07T18:30:00.000Z', price: null },
    { startsAt: '2027-03-08T19:30:00.000Z', price: null },
  ]);
});

test('two imports at once leave the content of one of them', async () => {
  const places = (prefix) => Array.from({ length: 450 }, (_, n) => placeRecord(`${prefix}${n}`));
  await Promise.all(
    ['a', 'b'].map((prefix) => pushFeed(server, { organisations: places(prefix) }, REMOVING)),
  );
  const ids = await placeIds();
  expect(new Set(ids).size).toBe(450);
  expect(new Set(ids.map((id) => id[0])).size).toBe(1);
});

test("no import removes members' reviews", async () => {
  const { token } = await server.member();
  const body = { targetType: 'organisation', targetId: 'regal', rating: 5, text: 'A fine old cinema.' };
  await server.ok('PUT', '/reviews', { token, body });
  await pushFeed(server, { organisations: [placeRecord('other')] }, REMOVING);
  expect(await server.all('/me/reviews', token)).toMatchObject([{ rating: 5, targetName: null }]);
  expect((await server.get('/events/metropolis')).venue).toBeNull();
  await pushFeed(server, exampleFeed(), REMOVING);
  expect(await server.get('/organisations/regal')).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('only a moderator may push', async () => {
  const { token } = await server.member();
  expect((await server.call('POST', '/backoffice/feed', { body: exampleFeed() })).status).toBe(401);
  expect((await server.call('POST', '/backoffice/feed/news', { token, body: {} })).status).toBe(403);
});

test("a forecast day's extra id is ignored", async () => {
  const forecasts = exampleFeed().forecasts.map((day) => ({ ...day, id: 100, tempMax: 30 }));
  expect(await pushFeed(server, { forecasts })).toMatchObject({ imported: forecasts.length, skipped: [] });
  expect((await server.get('/forecast')).days).toMatchObject(
    forecasts.map(({ date }) => ({ date, tempMax: 30 })),
  );
});

test('a faulty optional field is dropped and reported, and its record loads', async () => {
  const monday = { weekday: 1, open: '9:00', close: '17:00:00' };
  const report = await pushFeed(server, {
    organisations: [
      placeRecord('regal', { website: 'www.cafe.example', hours: [monday] }),
      placeRecord('odd', {
        website: 'n/a',
        phones: ['none', '01 234 5678'],
        hours: [monday, { weekday: 9 }],
      }),
    ],
    sessions: [{ ...exampleFeed().sessions[1], endsAt: '2027-03-04T10:00:00' }],
    photoReports: [
      { ...exampleFeed().photoReports[0], photoUrls: Array(501).fill('https://news.example/a.jpg') },
    ],
  });
  expect(report).toMatchObject({
    imported: 4,
    skipped: [],
    droppedCount: 3,
    dropped: [
      {
        path: 'organisations[1]',
        id: 'odd',
        reason: expect.stringMatching(/^phones.0: .*website: .*hours.1/),
      },
      { path: 'sessions[0]', reason: 'endsAt: The end is before the start' },
      { path: 'photoReports[0]', reason: expect.stringMatching(/^photoUrls: .*500/) },
    ],
  });
  expect(await server.all('/organisations')).toMatchObject([
    { website: null, phones: ['01 234 5678'], hours: [] },
    { website: 'https://www.cafe.example/', hours: [{ open: '09:00', close: '17:00' }] },
  ]);
  expect(await server.all('/photo-reports')).toMatchObject([{ photoCount: 500 }]);
});

test.each(['x'.repeat(130), 'https://news.example/a%20b?p=1', 'ж/'.repeat(100)])(
  'the place %s opens and can be reviewed',
  async (id) => {
    const { token } = await server.member();
    await pushFeed(server, { organisations: [placeRecord('regal'), placeRecord(id)] });
    await server.ok('PUT', '/reviews', {
      token,
      body: { targetType: 'organisation', targetId: id, rating: 4, text: 'Worth the walk.' },
    });
    expect(await server.get(`/organisations/${encodeURIComponent(id)}`)).toMatchObject({ id, ratingAvg: 4 });
  },
);

test('a date in the year 0 costs its record, and later sections load', async () => {
  const [offer] = exampleFeed().promotions;
  const report = await pushFeed(server, {
    promotions: [
      { ...offer, validTo: '9999-12-31' },
      { ...offer, id: 'zero', validFrom: '0000-01-01' },
    ],
    news: [{ id: 'later', title: 'Later' }],
  });
  expect(report).toMatchObject({
    imported: 2,
    skipped: [{ id: 'zero', reason: 'validFrom: There is no year 0' }],
  });
});

test('a time in another form is told the form, and not that its year is wrong', async () => {
  const [first, second] = exampleFeed().sessions;
  const { skipped } = await pushFeed(server, {
    ...exampleFeed(),
    sessions: [{ ...first, startsAt: '05.03.2027 19:30' }, second],
  });
  expect(skipped).toMatchObject([
    { reason: expect.stringMatching(/^startsAt: [^;]* 2027-01-31T19:30[^;]*$/) },
  ]);
});

test('numbers that only a space or a line break parts are stored apart', async () => {
  const phones = ['01 234 5678 01 234 5679', '112\r\n999', '+353 1 234 5678', '116 123'];
  await pushFeed(server, { organisations: [placeRecord('regal', { phones })] });
  expect((await server.get('/organisations/regal')).phones).toEqual([
    '01 234 5678, 01 234 5679',
    '112, 999',
    '+353 1 234 5678',
    '116 123',
  ]);
});

test.each([
  [
    /not valid UTF-8, first on line 2.*Windows-1252/,
    Buffer.from('{"version":1,\n"news":[{"id":1,"title":"Café"}]}', 'latin1'),
  ],
  [/20000 records.*news\[0\]: id: /, `{"version":1,"news":[${'{},'.repeat(20_000)}{}]}`],
  [/256 levels/, `{"version":1,"news":${'['.repeat(100_000)}`],
  [/1000000 elements/, `{"version":1,"news":[${'{},'.repeat(1_000_000)}{}]}`],
  [/4000000 values/, `{"version":1,"news":[${'1,'.repeat(4_000_000)}1]}`],
])('a feed is refused with %s', async (cause, body) => {
  expect(await pushBytes(server, '/backoffice/feed', body, 'application/json')).toMatchObject({
    status: 400,
    body: { code: 'unreadable-feed', detail: expect.stringMatching(cause) },
  });
});

test('a story whose HTML is past a limit is skipped, and its stored version stays', async () => {
  const before = await server.get('/news/1042');
  const bodies = [
    'x'.repeat(500_001),
    '<b>'.repeat(166_000),
    '<br>'.repeat(50_001),
    '<img src=a><img src=b>'.repeat(1000),
  ];
  const url = `https://news.example/${'a'.repeat(1900)}/`;
  const news = bodies.map((body, n) => ({ id: 1042 + n, title: 'Heavy', body, url }));
  const { body: report } = await pushBytes(server, '/backoffice/feed', JSON.stringify({ version: 1, news }));
  expect(report.skipped.map(({ reason }) => reason).join('\n')).toMatch(
    /^body: .*\n.*256 levels.*\n.*50000 tags\n.*once it is cleaned$/,
  );
  expect(await server.get('/news/1042')).toEqual(before);
});

test.each([
  ['/backoffice/feed', '{"version": 1, "news": [{"id": "untitled"}]}'],
  ['/backoffice/feed/news', '<rss version="2.0"><channel><item><guid>untitled</guid></item></channel></rss>'],
])('a push of only faulty records to %s is refused, with its report', async (path, feed) => {
  const { status, body } = await pushBytes(server, path, feed);
  expect(status).toBe(400);
  expect(body).toMatchObject({
    code: 'nothing-imported',
    detail: expect.stringContaining('Nothing was imported'),
    imported: 0,
    skipped: [{ path: 'news[0]', reason: expect.stringContaining('title') }],
    skippedCount: 1,
  });
});
