import { PGlite } from '@electric-sql/pglite';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packagePath } from '../platform/paths';
import { readStoredValue } from '../platform/stored-values';
import { boardOf, sofa } from '../test/board';
import { codeFlow, visit } from '../test/browser';
import { officeOf } from '../test/office';
import { runCommand } from '../test/process';
import { replay, unpackRelease } from '../test/released';
import { MIGRATIONS } from './migrations/all';

const RELEASES = [
  { version: '0.1.0', answers: 132, migrations: 13 },
  { version: '0.2.0', answers: 140, migrations: 24 },
];

async function auditTrail(office, query = '') {
  const { text } = await office.open(`/audit${query}`);
  const [older] = /\?cursor=[^"]+/.exec(text) ?? [];
  return older ? text + (await auditTrail(office, older)) : text;
}

test('an import from cron refuses a folder of release 0.1.0 that has not been told its city', async () => {
  const { DATA_DIR } = unpackRelease('0.1.0');
  expect(await runCommand(['import', packagePath('docs', 'feed.example.json')], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining('belongs to a real city'),
  });
});

test.each(RELEASES)('the data folder of release $version opens whole', async ({ version, answers }) => {
  const { DATA_DIR, queue, moderatorToken, resetToken, ...recording } = unpackRelease(version);
  expect(recording.answers).toHaveLength(answers);
  const server = await replay(recording, { DATA_DIR });
  expect(await readStoredValue(server.db, 'currency')).toBe('PLN');

  const office = officeOf(server, moderatorToken);
  expect(await office.listed()).toEqual(queue);
  expect
    .soft(await auditTrail(office))
    .toMatch(
      /A mistake.*Repeated spam.*Abusive review.*Wrong photos.*Rejected an edit of.*The edit misleads.*By the one-time link/s,
    );
  for (const [path, stored] of Object.entries({
    [`/posts/${queue[0]}`]: /Scam.*Sample nuisance.*Asks for a deposit first/,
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

test.each(RELEASES)(
  'the migrations of release $version still make exactly its schema',
  async ({ version, migrations }) => {
    const database = await PGlite.create(join(unpackRelease(version).DATA_DIR, 'database'));
    onTestFinished(() => database.close());
    const read = async (query) => (await database.query(query, [], { rowMode: 'array' })).rows.flat();
    const released = await read(SCHEMA);
    const names = await read('select name from kysely_migration order by name');
    expect(names).toHaveLength(migrations);

    await database.exec('drop schema public cascade; create schema public');
    for (const name of names) await database.exec(MIGRATIONS[name]);
    expect(await read(SCHEMA)).toEqual(released);
  },
);
