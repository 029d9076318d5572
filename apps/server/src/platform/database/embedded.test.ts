import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { placeRecord, pushFeed } from '../../test/feed';
import { runCommand, spawnServer } from '../../test/process';
import { startTestServer, storageForTest } from '../../test/server';
import { openPglite } from './pglite';
import { tidyEmbedded } from './upkeep';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

async function embeddedServer() {
  const server = await startTestServer({ env: await storageForTest('') });
  onTestFinished(server.stop);
  return server;
}

it('calls fsync on the log before a commit returns', async () => {
  const folder = join((await storageForTest('')).DATA_DIR, 'database');
  const postgres = await openPglite(folder, expect.unreachable);
  await postgres.exec('create table kept (n int)');
  fsyncSync.mockClear();
  await postgres.exec('insert into kept values (1)');
  const flushed = fsyncSync.mock.calls.map(([descriptor]) => fstatSync(descriptor).ino);
  const logs = readdirSync(join(folder, 'pg_wal')).map((name) => statSync(join(folder, 'pg_wal', name)).ino);
  await postgres.close();
  expect(flushed.filter((file) => logs.includes(file))).not.toEqual([]);
});

it('refuses a second process, and starts again at once after kill -9', async () => {
  const env = await storageForTest('');
  const first = await spawnServer(env);
  const { token } = await first.member();
  expect(await runCommand(['demo'], env)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another process is using/),
  });
  await first.kill('SIGKILL');
  expect((await (await spawnServer(env)).call('GET', '/me', { token })).status).toBe(200);
});

it('reuses the space of old rows, and keeps statistics and checkpoints current', async () => {
  const { db } = await embeddedServer();
  const one = async (query) => (await sql.raw(query).execute(db)).rows[0];
  await one(`create table churn as select n, repeat('x', 500) as text from generate_series(1, 4000) n`);
  const { size } = await one(`select pg_total_relation_size('churn') as size`);
  for (let round = 0; round < 10; round++) {
    await one('update churn set n = n + 1');
    await tidyEmbedded(db);
  }
  expect((await one(`select pg_total_relation_size('churn') as size`)).size).toBeLessThan(3 * size);
  expect(await one(`select reltuples from pg_class where relname = 'churn'`)).toEqual({ reltuples: 4000 });
  expect(
    (await one('select pg_current_wal_lsn() - redo_lsn as behind from pg_control_checkpoint()')).behind,
  ).toBeLessThan(size / 4);
});

it('leaves the timer little to vacuum or flush after an import', async () => {
  const server = await embeddedServer();
  await server.scheduler.stop();
  const organisations = Array.from({ length: 5000 }, (_, n) => placeRecord(`p${n}`));
  // Nothing to compress, so that the log grows by all 28 MB.
  const news = Array.from({ length: 70 }, (_, id) => ({
    id,
    title: 'Long',
    body: randomBytes(300_000).toString('base64'),
  }));
  await pushFeed(server, { organisations, news });
  await pushFeed(server, { organisations: [] }, { allowRemoval: true });

  await sql`select pg_stat_force_next_flush()`.execute(server.db);
  const { rows } = await sql`
    select pg_current_wal_lsn() - redo_lsn as log, pg_stat_get_dead_tuples('organisations'::regclass) as dead
    from pg_control_checkpoint()`.execute(server.db);
  expect(rows[0].log).toBeLessThan(16 * 2 ** 20);
  expect(rows[0].dead).toBeLessThanOrEqual(3000);
});

it('keeps serving while a query holds the database', async () => {
  const server = await embeddedServer();
  const query = sql`select count(*) from generate_series(1, 3000) a, generate_series(1, 8000) b`.execute(
    server.db,
  );
  expect(await Promise.race([query.then(() => 'query'), server.get('/city').then(() => 'request')])).toBe(
    'request',
  );
  await query;
});
