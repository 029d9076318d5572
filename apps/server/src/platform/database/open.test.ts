import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { serverForTests } from '../../test/server';
import { prepared } from './prepared';

const server = serverForTests();

it('gives the same types on either engine', async () => {
  const { rows } =
    await sql`select count(*) as n, 1.5::numeric as x, date '2027-01-05' as day, '{"a_b":1}'::jsonb as doc`.execute(
      server.db,
    );
  expect(rows).toEqual([{ n: 1, x: 1.5, day: '2027-01-05', doc: { a_b: 1 } }]);
});

it('keeps answers in step after failed queries, prepared or not', async () => {
  const divide = (by) =>
    sql`select 12 / ${by}::int as n ${prepared}`.execute(server.db).then(
      ({ rows }) => rows[0].n,
      (error) => error.code,
    );
  const broken = () => sql`selec ${1}`.execute(server.db).catch((error) => error.code);
  expect(
    await Promise.all([divide(0), divide(3), broken(), divide(0), broken(), divide(4), divide(6)]),
  ).toEqual(['22012', 4, '42601', '22012', '42601', 3, 2]);
});

it('rolls a failed transaction back while other queries wait their turn', async () => {
  const failing = server.db.transaction().execute(async (trx) => {
    await trx.insertInto('storedValues').values({ name: 'twice', value: '1' }).execute();
    await trx.insertInto('storedValues').values({ name: 'twice', value: '2' }).execute();
  });
  const reading = server.db.selectFrom('storedValues').selectAll().where('name', '=', 'twice').execute();
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  expect(await reading).toEqual([]);
});

it('carries values far larger than one protocol buffer', async () => {
  const text = 'é'.repeat(3_000_000);
  const { rows } = await sql`select ${text}::text as text`.execute(server.db);
  expect(rows[0].text === text).toBe(true);
});
