import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runTask } from '../cli/run-task';
import { openContext } from '../open-context';
import { MIGRATIONS } from '../schema/migrations/all';
import { boardOf, truck } from '../test/board';
import { codeFlow, newAccount } from '../test/browser';
import { BERLIN, WARSAW } from '../test/cities';
import { startTestServer, storageForTest } from '../test/server';
import { migrate } from './database/migrate';
import { readSettings } from './settings';
import { isRealCity, rememberCity } from './stored-city';
import { readStoredValue, writeStoredValue } from './stored-values';

const perform = (task, file, env) => runTask(readSettings('start', env), { task, file });

async function serving(env, look = async (server) => server.get('/city')) {
  const server = await startTestServer({ mode: 'start', env });
  return look(server).finally(server.stop);
}

const postTruck = async (server) =>
  boardOf(server).publish(
    await codeFlow(server.url).token('sign-up', newAccount()),
    truck({ price: 45_000 }),
  );

test('with only the storage settings, a real city imports as itself, backs up, and never takes the sample', async () => {
  const [storage, restored] = [await storageForTest(), await storageForTest()];
  await serving({ ...storage, ...BERLIN });
  const [feed, backup] = ['news.xml', 'city.backup'].map((name) => join(storage.DATA_DIR, name));
  const item = '<item><title>Brücke</title><pubDate>Tue, 15 Dec 2026 10:00:00</pubDate></item>';
  writeFileSync(feed, `<rss version="2.0"><channel>${item}</channel></rss>`);
  await perform('import', feed, storage);
  writeFileSync(feed, '{}');
  await expect(perform('import', feed, storage)).rejects.toThrow('Anbieter-Feed');
  await perform('backup', backup, storage);
  await perform('restore', backup, restored);

  await expect(serving(restored)).rejects.toThrow('belongs to a real city, but CITY_NAME is not set');
  const { context, database } = await openContext(readSettings('start', restored), '');
  onTestFinished(database.close);
  expect(await context.db.selectFrom('emergencyNumbers').select('id').execute()).toEqual([]);
  expect(await context.db.selectFrom('stories').select('publishedAt').execute()).toEqual([
    { publishedAt: new Date('2026-12-15T09:00:00Z') },
  ]);
});

test('a sample server that is still running drops the sample once the database is a real city’s', () =>
  serving(undefined, async (server) => {
    await rememberCity({ ...server.context, settings: readSettings('start', BERLIN) });
    await writeStoredValue(server.db, 'sample-edition', 'of yesterday');
    await server.scheduler.runDue();
    expect(await server.all('/emergency-numbers')).toEqual([]);
  }));

test('the currency of stored ads changes only when the old one is named', async () => {
  const storage = await storageForTest();
  const ad = await serving(storage, postTruck);
  const warsaw = { ...storage, ...WARSAW };
  await expect(serving(warsaw)).rejects.toThrow(/^CITY_CURRENCY: .*PREVIOUS_CURRENCY=EUR/);
  const deliberate = { ...warsaw, PREVIOUS_CURRENCY: 'eur' };
  expect(await serving(deliberate, (server) => server.get(`/ads/${ad.id}`))).toMatchObject({ price: 45_000 });
  // Left in .env, it does not let a second change through.
  await expect(serving({ ...deliberate, CITY_CURRENCY: 'EUR' })).rejects.toThrow('PREVIOUS_CURRENCY=PLN');
});

test('the currency changes freely while no amount is stored', async () => {
  const storage = await storageForTest();
  await serving(storage);
  expect(await serving({ ...storage, ...WARSAW })).toMatchObject({ currency: 'PLN' });
});

test.each([
  ['a real city', { 'jobs-language': 'english' }, true],
  ['a city that began as the sample', { 'jobs-language': 'english', 'sample-edition': '' }, true],
  [
    'a city that an import let the sample into',
    { 'jobs-language': 'german', 'sample-edition': '2027-01-07' },
    true,
  ],
  ['the sample city', { 'jobs-language': 'english', 'sample-edition': '2027-01-07' }, false],
])('recognises %s of release 0.1.0', async (_name, values, isReal) => {
  const { database } = await openContext(readSettings('start', await storageForTest()), '');
  onTestFinished(database.close);
  const { db } = database;
  await migrate(db, Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name < '0400')));
  for (const [name, value] of Object.entries({ kind: 'city', ...values }))
    await writeStoredValue(db, name, value);
  await migrate(db, MIGRATIONS);
  expect([await isRealCity(db), await readStoredValue(db, 'currency')]).toEqual([
    isReal,
    isReal ? undefined : 'EUR',
  ]);
});
