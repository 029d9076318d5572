import { PGlite } from '@electric-sql/pglite';
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { packagePath } from '../platform/paths';
import { readStoredValue } from '../platform/stored-values';
import { boardOf, sofa } from '../test/board';
import { codeFlow, visit } from '../test/browser';
import { WARSAW } from '../test/cities';
import { officeOf } from '../test/office';
import { runCommand } from '../test/process';
import { startTestServer } from '../test/server';
import { MIGRATIONS } from './migrations/all';

/**
 * A real city's data folder as release 0.1.0 left it, with posts in every state, and a recording of what that
 * release answered about it. Never regenerate it.
 */
function unpackRelease() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'city-guide-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const archive = readFileSync(new URL('fixtures/0.1.0.tar.br', import.meta.url));
  execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input: brotliDecompressSync(archive) });
  return { DATA_DIR, ...JSON.parse(readFileSync(join(DATA_DIR, 'recording.json'), 'utf8')) };
}

test('the data folder of release 0.1.0 opens whole', async () => {
  const { DATA_DIR, madeAt, answers, photos, queue, moderatorToken, resetToken } = unpackRelease();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(madeAt), shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  // As from cron, before the new release has been told the city.
  expect(await runCommand(['import', packagePath('docs', 'feed.example.json')], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining('belongs to a real city'),
  });
  const server = await startTestServer({ mode: 'start', env: { DATA_DIR, ...WARSAW } });
  onTestFinished(server.stop);
  expect(await readStoredValue(server.db, 'currency')).toBe('PLN');

  expect(answers).toHaveLength(132);
  for (const { path, token, ...answer } of answers)
    expect.soft(await server.call('GET', path, { token }), path).toMatchObject(answer);

  for (const [path, digest] of Object.entries(photos)) {
    const bytes = await (await fetch(server.url + path)).arrayBuffer();
    expect.soft(hash('sha256', Buffer.from(bytes)), path).toBe(digest);
  }

  const office = officeOf(server, moderatorToken);
  expect(await office.listed()).toEqual(queue);
  const [olderEntries] = /\?cursor=[^"]+/.exec((await office.open('/audit')).text);
  for (const [path, stored] of Object.entries({
    [`/posts/${queue[0]}`]: /Scam.*Sample nuisance.*Asks for a deposit first/,
    '/audit': /A mistake.*Repeated spam.*Abusive review/,
    [`/audit${olderEntries}`]: /Wrong photos.*Rejected an edit of.*The edit misleads.*By the one-time link/,
    '/words': /wire transfer\nzaliczka/,
    '/feed': /organisations\[2\].*cannot be read as RSS/,
  }))
    expect.soft((await office.open(path)).text, path).toMatch(stored);

  const reset = await visit(`${server.url}/account/reset?token=${resetToken}`, {
    password: 'a new password',
  });
  expect(reset.text).toContain('Password changed');
  const seller = { email: 'seller@example.com', password: 'correct horse battery' };
  const ad = await boardOf(server).publish(await codeFlow(server.url).token('sign-in', seller), sofa());
  expect((await server.get('/ads')).items[0].id).toBe(ad.id);
});

const SCHEMA = `
  with relations as (
    select * from pg_class where relnamespace = 'public'::regnamespace and relname not like 'kysely%'
  )
  select concat_ws(' ', relname, relkind, relpersistence, reloptions, obj_description(oid, 'pg_class')) as line from relations
  union all
  select concat_ws(' ', relname, attnum, attname, format_type(atttypid, atttypmod), attcollation::regcollation,
    attnotnull, attidentity, attgenerated, attstattarget, pg_get_expr(adbin, adrelid))
  from relations join pg_attribute on attrelid = relations.oid and attnum > 0 and relkind = 'r'
    left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  union all select pg_get_indexdef(oid) from relations where relkind = 'i'
  union all select concat_ws(' ', relname, conname, pg_get_constraintdef(pg_constraint.oid))
    from relations join pg_constraint on conrelid = relations.oid
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  union all select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace
  order by line`;

test('the migrations of release 0.1.0 still make exactly its schema', async () => {
  const database = await PGlite.create(join(unpackRelease().DATA_DIR, 'database'));
  onTestFinished(() => database.close());
  const read = async (query) => (await database.query(query, [], { rowMode: 'array' })).rows.flat();
  const released = await read(SCHEMA);
  const names = await read('select name from kysely_migration order by name');
  expect(names).toHaveLength(13);

  await database.exec('drop schema public cascade; create schema public');
  for (const name of names) await database.exec(MIGRATIONS[name]);
  expect(await read(SCHEMA)).toEqual(released);
});
