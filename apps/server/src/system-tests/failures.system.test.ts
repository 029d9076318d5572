import { sql } from 'kysely';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { readStoredValue } from '../platform/stored-values';
import { boardOf, picture, truck } from '../test/board';
import { spawnServer } from '../test/process';
import { startTestServer, storageForTest } from '../test/server';
import { isRoot, startPostgres } from './services';

const eventually = (action) => expect.poll(action, { timeout: 60_000, interval: 200 });

/** Mounting it takes root. */
function smallDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'city-guide-small-'));
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', folder]);
  onTestFinished(() => {
    execFileSync('umount', [folder]);
    rmSync(folder, { recursive: true });
  });
  return folder;
}

const fill = (folder) =>
  expect(() => writeFileSync(join(folder, 'filler'), Buffer.alloc(160 * 2 ** 20))).toThrow('ENOSPC');

it('answers 503 while PostgreSQL is down, and recovers by itself', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const server = await spawnServer({ ...(await storageForTest('')), DATABASE_URL: postgres.url });
  const { token } = await server.member();
  const ad = await boardOf(server).publish(token);

  const underWay = Array.from({ length: 10 }, () => server.call('POST', '/ads', { token, body: truck() }));
  await Promise.race(underWay);
  postgres.crash();
  const replies = await Promise.all(underWay);
  expect(replies.filter(({ status }) => status !== 201 && status !== 503)).toEqual([]);
  expect(await server.call('GET', '/ads')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await fetch(`${server.url}/health`)).status).toBe(503);

  postgres.start();
  await eventually(async () => (await server.call('GET', '/ads')).body.items?.[0].id).toBe(ad.id);
  const kept = (await server.all('/me/ads', token)).map(({ id }) => id);
  expect(kept).toEqual(expect.arrayContaining(replies.flatMap(({ body }) => body.id ?? [])));
  expect(server.output()).not.toMatch(new RegExp(`${token}|2025550142`));
});

it.runIf(isRoot)('answers 507 on a full disk, loses nothing, and recovers by itself', async () => {
  const DATA_DIR = smallDisk();
  const server = await spawnServer({ DATA_DIR });
  const board = boardOf(server);
  const { token } = await server.member();
  const ad = await board.publish(token);

  fill(DATA_DIR);
  expect(await board.upload(token, await picture().jpeg().toBuffer())).toMatchObject({
    status: 507,
    body: { code: 'storage-full' },
  });
  const ads = Array.from({ length: 1000 }, () => truck());
  expect(await server.call('POST', '/demo/ads', { body: { ads } })).toMatchObject({ status: 507 });

  rmSync(join(DATA_DIR, 'filler'));
  await eventually(async () => (await server.call('POST', '/ads', { token, body: truck() })).status).toBe(
    201,
  );
  expect((await server.all('/ads')).map(({ id }) => id)).toEqual([ad.id]);
  expect((await board.photo(token)).id).toBeTypeOf('string');
});

it('lets a request under way finish after SIGTERM', async () => {
  const server = await spawnServer(await storageForTest(''));
  const { token } = await server.member();
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/api/v1/ads`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exit = server.kill('SIGTERM');
  await setTimeout(300);
  const [reply] = await once(slow.end(JSON.stringify(truck())), 'response');
  expect([reply.resume().statusCode, await exit]).toEqual([201, 0]);
});

it.runIf(isRoot)('restarts the embedded database when its log finds the disk full', async () => {
  const DATA_DIR = smallDisk();
  const { db, call, stop } = await startTestServer({ env: { DATA_DIR, LOG_LEVEL: 'silent' } });
  onTestFinished(stop);
  await db.insertInto('storedValues').values({ name: 'kept', value: 'yes' }).execute();
  fill(DATA_DIR);
  const writeLog = sql`select pg_logical_emit_message(true, 'test', repeat('x', 1000000)) from generate_series(1, 100)`;
  await expect(writeLog.execute(db)).rejects.toThrow(/stopped: .*PANIC/);
  expect([200, 503, 507]).toContain((await call('GET', '/ads')).status);

  rmSync(join(DATA_DIR, 'filler'));
  await eventually(async () => (await call('GET', '/ads')).status).toBe(200);
  expect(await readStoredValue(db, 'kept')).toBe('yes');
});
