import { beforeEach, expect, test } from 'vitest';
import { CONFIGURED_CITY, exampleFeed, placeRecord, pushFeed } from '../../../test/feed';
import { newModerator } from '../../../test/office';
import { serverForTests } from '../../../test/server';

const server = serverForTests({ env: CONFIGURED_CITY });
const REMOVING = { allowRemoval: true };
const places = (length) => Array.from({ length }, (_, n) => placeRecord(`p${n}`));
const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;
const heldDigest = async (moderator) =>
  /name="digest" value="(\w+)"/.exec((await moderator.open('/feed')).text)?.[1];

beforeEach(async () => {
  await server.setClock('2027-03-05T15:00:00Z');
  await pushFeed(server, exampleFeed(), REMOVING);
});

test.each([
  [1000, 1, 1000],
  [20, 9, 20],
  [20, 10, 10],
  [19, 1, 1],
])('of %d places, a feed that lists %d leaves %d', async (stored, listed, left) => {
  await pushFeed(server, { organisations: places(stored) }, REMOVING);
  const { held } = await pushFeed(server, { organisations: places(listed) });
  expect(await count('organisations')).toBe(left);
  expect(held).toEqual(left === stored ? ['organisations'] : undefined);
});

test('an empty list keeps the emergency numbers and is reported, while the other sections load', async () => {
  const numbers = await server.all('/emergency-numbers');
  const report = await pushFeed(server, { emergencyNumbers: [], news: [{ id: 'n', title: 'News' }] });
  expect(report).toMatchObject({
    imported: 1,
    skipped: [{ path: 'emergencyNumbers', reason: expect.stringContaining('allowRemoval') }],
  });
  expect(await server.all('/emergency-numbers')).toEqual(numbers);
  await pushFeed(server, { emergencyNumbers: [] }, REMOVING);
  expect(await server.all('/emergency-numbers')).toEqual([]);
});

test('sessions, offers and forecast days that have ended do not count', async () => {
  const emptied = { sessions: [], promotions: [], forecasts: [], news: [{ id: 'n', title: 'News' }] };
  expect((await pushFeed(server, emptied)).held).toEqual(['sessions', 'promotions', 'forecasts']);
  await server.setClock('2028-01-01T00:00:00Z');
  expect((await pushFeed(server, emptied)).skipped).toEqual([]);
  expect(await Promise.all(['eventSessions', 'promotions', 'forecasts'].map(count))).toEqual([0, 0, 0]);
});

test.each([
  ['are left out too', []],
  ['are still listed', exampleFeed().sessions],
])('sessions that %s do not all go with their event', async (_, sessions) => {
  const other = { id: 'other', title: 'Other', category: 'club', venueId: 'regal' };
  await pushFeed(server, { events: [...exampleFeed().events, other] });
  expect((await pushFeed(server, { events: [other], sessions })).held).toEqual(['sessions']);
  expect(await count('eventSessions')).toBe(2);
  await pushFeed(server, { events: [other], sessions }, REMOVING);
  expect(await count('eventSessions')).toBe(0);
});

test("a moderator's button lets through the feed that they saw, with what depends on it, and is audited", async () => {
  const moderator = await newModerator(server);
  await pushFeed(server, { emergencyNumbers: [] });
  const replaced = await heldDigest(moderator);
  const events = [...exampleFeed().events, { id: 'gig', title: 'Gig', category: 'club', venueId: 'p0' }];
  await pushFeed(server, { organisations: places(1), events });
  await pushFeed(server, { forecasts: exampleFeed().forecasts });
  expect((await moderator.open('/feed')).text).toContain('organisations: 2 of 2 would be removed');

  expect((await moderator.send('/feed/allow-removal', { digest: replaced })).status).toBe(409);
  expect((await moderator.send('/feed/allow-removal', { digest: await heldDigest(moderator) })).status).toBe(
    303,
  );
  expect(await server.all('/organisations')).toMatchObject([{ id: 'p0' }]);
  expect((await server.get('/events/gig')).venue.id).toBe('p0');
  expect(await count('emergencyNumbers')).toBeGreaterThan(0);
  expect(await heldDigest(moderator)).toBeUndefined();
  expect((await moderator.open('/audit')).text).toContain('Let a feed remove most of: organisations');
});

test('a whole feed ends the hold', async () => {
  await pushFeed(server, { emergencyNumbers: [] });
  await pushFeed(server, exampleFeed());
  expect(await heldDigest(await newModerator(server))).toBeUndefined();
  expect(await count('heldFeedParts')).toBe(0);
});
