import { providerFeedSchema } from '@city-guide/contract/guide/feed';
import { expect, test } from 'vitest';
import { SECTION_TABLES } from '../../modules/guide/feed/reading/sections';
import { SAMPLE_CITY } from '../../platform/city-settings';
import { CONFIGURED_CITY, placeRecord, pushFeed } from '../../test/feed';
import { freshStorage, serverForTests, startTestServer } from '../../test/server';
import { sampleFeed } from './sample-feed';

const server = serverForTests();
const LISTS = [
  'news',
  'events',
  'organisations',
  'promotions',
  'leisure-collections',
  'photo-reports',
  'emergency-numbers',
  'ad-slots',
];

test('is a valid provider feed whose every picture can be drawn', async () => {
  const feed = sampleFeed(SAMPLE_CITY, server.url, new Date());
  expect(providerFeedSchema.safeParse(feed).error).toBeUndefined();
  for (const url of new Set(JSON.stringify(feed).match(/http[^"]+\.jpg/g))) {
    expect((await fetch(url)).headers.get('content-type'), url).toBe('image/jpeg');
  }
  expect((await fetch(`${server.url}/sample-city/0/unicorn.jpg`)).status).toBe(404);
});

test.each(['2031-03-30T00:30:00Z', '2028-02-29T23:50:00Z'])('fills every screen at %s', async (now) => {
  await server.setClock(now);
  for (const list of LISTS) expect((await server.get(`/${list}`)).items, list).not.toEqual([]);
  const home = await server.get('/home');
  expect([home.news.length, home.events.length, home.forecast.days.length]).toEqual([5, 7, 7]);
  expect(home.news[0].publishedAt < now).toBe(true);
});

test('leaves a section to a real feed once it has one', async () => {
  await pushFeed(server, { organisations: [placeRecord('real')] });
  await server.setClock('2029-01-01T12:00:00Z');
  expect(await server.all('/organisations')).toMatchObject([{ id: 'real' }]);
  expect((await server.get('/forecast')).days[0].date).toBe('2029-01-01');
});

test('nothing of it survives into a configured city, but accounts and real content do', async () => {
  const storage = await freshStorage();
  const sample = await startTestServer({ env: storage.env });
  const { token } = await sample.member();
  await sample.ok('POST', '/comments', {
    token,
    body: { targetType: 'news', targetId: 'sample-story-0', text: 'Hi' },
  });
  await pushFeed(sample, { news: [{ id: 'real', title: 'Real' }] });
  await sample.stop();

  const city = await startTestServer({ env: { ...storage.env, ...CONFIGURED_CITY } });
  const tables = [...Object.values(SECTION_TABLES), 'comments'];
  const rows = await Promise.all(tables.map((table) => city.db.selectFrom(table).select('id').execute()));
  const reviews = await city.call('GET', '/me/reviews', { token });
  const picture = await fetch(`${city.url}/sample-city/0/tram.jpg`);
  await city.stop();
  await storage.remove();
  expect(rows.flat()).toEqual([{ id: 'real' }]);
  expect(reviews.status).toBe(200);
  expect(picture.headers.get('content-type')).not.toBe('image/jpeg');
});
