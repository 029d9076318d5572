import { expect, test } from 'vitest';
import { MAX_FEED_BYTES } from '../modules/guide/feed/reading/limits';
import { CONFIGURED_CITY, placeRecord } from '../test/feed';
import { newModerator } from '../test/office';
import { serverForTests } from '../test/server';

const server = serverForTests({ env: CONFIGURED_CITY });

async function upload(moderator, content, csrf?) {
  const body = new FormData();
  body.set('csrf', csrf ?? /name="csrf" value="([^"]+)"/.exec((await moderator.open('/feed')).text)[1]);
  body.set('file', new Blob([content], { type: 'application/json' }), 'feed.json');
  const response = await fetch(`${server.url}/backoffice/feed`, {
    method: 'POST',
    body,
    headers: moderator.headers,
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}

test('an upload is imported, and the page lists each skipped record with its cause, as text', async () => {
  const moderator = await newModerator(server);
  const feed = { version: 1, organisations: [placeRecord('good'), placeRecord('<b>bad</b>', { name: ' ' })] };
  expect((await upload(moderator, JSON.stringify(feed))).status).toBe(303);
  const { text } = await moderator.open('/feed');
  for (const part of [
    '1 imported, 1 skipped',
    'uploaded here',
    'organisations[1]',
    '&lt;b>bad',
    'name: Fill in this field',
  ]) {
    expect(text).toContain(part);
  }
  expect(await server.all('/organisations')).toMatchObject([{ id: 'good' }]);
});

test('a JSON Feed is told apart from the provider’s JSON', async () => {
  const feed = {
    version: 'https://jsonfeed.org/version/1',
    title: 'Site',
    items: [{ id: '1', title: 'Hello' }],
  };
  await upload(await newModerator(server), JSON.stringify(feed));
  expect(await server.all('/news')).toMatchObject([{ title: 'Hello' }]);
});

test('an unreadable, empty, oversized or forged upload is refused', async () => {
  const moderator = await newModerator(server);
  expect(await upload(moderator, '{"version":')).toEqual({
    status: 400,
    text: expect.stringContaining('cannot be read as JSON'),
  });
  expect(await upload(moderator, '')).toEqual({ status: 400, text: expect.stringContaining('not empty') });
  expect((await upload(moderator, Buffer.alloc(MAX_FEED_BYTES + 1))).status).toBe(413);
  expect((await upload(moderator, '{"version":1}', 'forged')).status).toBe(403);
});

test('an upload of only faulty records is a failure, and a dropped field is listed', async () => {
  const moderator = await newModerator(server);
  const send = (fields) =>
    upload(moderator, JSON.stringify({ version: 1, organisations: [placeRecord('good', fields)] }));
  expect(await send({ lat: 'north' })).toEqual({
    status: 400,
    text: expect.stringMatching(/role="alert">Nothing was imported.*lat: /),
  });
  await send({ website: 'none' });
  expect((await moderator.open('/feed')).text).toMatch(/Loaded without a field.*website: /);
  expect((await moderator.open('/audit')).text).toMatch(/Imported a feed.*1 imported, 0 skipped/);
});
