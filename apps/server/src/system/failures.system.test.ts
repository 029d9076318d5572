import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { boardOf, picture, truck } from '../test/board';
import { spawnServer } from '../test/process';
import { storageForTest } from '../test/server';
import { isRoot, startPostgres } from './services';

const eventually = (action) => expect.poll(action, { timeout: 60_000, interval: 200 });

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

// Mounting a small disk takes root.
it.runIf(isRoot)('answers 507 on a full disk, loses nothing, and recovers by itself', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'city-guide-small-'));
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', DATA_DIR]);
  onTestFinished(() => {
    execFileSync('umount', [DATA_DIR]);
    rmSync(DATA_DIR, { recursive: true });
  });
  const server = await spawnServer({ DATA_DIR });
  const board = boardOf(server);
  const { token } = await server.member();
  const ad = await board.publish(token);

  expect(() => writeFileSync(join(DATA_DIR, 'filler'), Buffer.alloc(160 * 2 ** 20))).toThrow('ENOSPC');
  expect(await board.upload(token, await picture().jpeg().toBuffer())).toMatchObject({
    status: 507,
    body: { code: 'storage-full' },
  });
  const ads = Array.from({ length: 1000 }, () => truck());
  expect(await server.call('POST', '/demo/ads', { body: { ads } })).toMatchObject({ status: 507 });

  // Enough failed writes fill the log's own files, which stops the database itself.
  const statuses = new Set();
  for (let round = 0; round < 60; round++)
    statuses.add(
      (await server.call('PUT', `/ads/${ad.id}`, { token, body: truck({ price: round + 1 }) })).status,
    );
  expect([200, 503, 507]).toEqual(expect.arrayContaining([...statuses]));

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
