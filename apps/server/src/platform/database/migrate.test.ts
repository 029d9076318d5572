import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { openContext } from '../../open-context';
import { MIGRATIONS } from '../../schema/migrations/all';
import { storageForTest } from '../../test/server';
import { readSettings } from '../settings';
import { migrate } from './migrate';

const FIRST_RELEASE = Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => name < '0400'));

it('keeps the names and the SQL of release 0.1.0', () => {
  expect(createHash('sha256').update(JSON.stringify(FIRST_RELEASE)).digest('base64url')).toBe(
    'wpy3sZmjmmWn4tOBl5TMdAzwU9UhnoKpLwnkHGjD94Y',
  );
});

it("gives the owner's column of a 0.1.0 database one name, and keeps its rows", async () => {
  const { context, database } = await openContext(readSettings('start', await storageForTest()), '');
  onTestFinished(database.close);
  const { db } = context;
  await migrate(db, FIRST_RELEASE);
  await sql`
    insert into members (id, display_name, created_at) values ('a', 'Sample member', now());
    insert into favourites (user_id, organisation_id, created_at) values ('a', 'regal', now());
    insert into ad_moves (ad_id, owner_id, at, move, from_status) values ('b', 'a', now(), 'submit', 'draft')
  `.execute(db);

  await migrate(db, MIGRATIONS);
  for (const table of ['favourites', 'adMoves'])
    expect(await db.selectFrom(table).select('memberId').execute()).toEqual([{ memberId: 'a' }]);
  const columns = (await db.introspection.getTables()).flatMap((table) => table.columns);
  expect(columns.filter(({ name }) => /^(user|owner)_id$/.test(name))).toEqual([]);
});
