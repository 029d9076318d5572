import { beforeEach, expect, test } from 'vitest';
import { acquireEverything } from '../test/belongings';
import { boardOf, sofa, truck } from '../test/board';
import { codeFlow, newAccount, visit } from '../test/browser';
import { newModerator, officeOf } from '../test/office';
import { serverForTests } from '../test/server';

const server = serverForTests();
let office, seller;

beforeEach(async () => {
  await server.db.deleteFrom('members').execute();
  [office, seller] = [await newModerator(server), await server.member()];
});

test('a ban empties the lists and stops posts, says why, and can be lifted', async () => {
  const owned = await acquireEverything(server, seller.token);
  await boardOf(server).post(seller.token, sofa());
  const shown = async () => [
    (await server.all('/ads')).length,
    (await server.all('/vacancies')).length,
    (await office.listed()).length,
  ];

  await office.send(`/members/${seller.id}`, { action: 'ban', reason: 'Repeated scams' });
  expect(await shown()).toEqual([0, 0, 0]);
  expect((await server.call('GET', `/ads/${owned.ad.id}`)).status).toBe(404);
  expect((await server.call('POST', '/ads', { token: seller.token, body: truck() })).body.code).toBe(
    'banned',
  );
  expect((await server.get('/me', seller.token)).banReason).toBe('Repeated scams');
  expect(await office.listed(`/members/${seller.id}`)).toHaveLength(6);

  await office.send(`/members/${seller.id}`, { action: 'unban' });
  expect(await shown()).toEqual([1, 1, 1]);
});

test('a moderator is added and removed at once, and cannot be banned', async () => {
  const theirs = officeOf(server, seller.token);
  await office.send(`/members/${seller.id}`, { action: 'add-moderator' });
  expect((await theirs.open('')).status).toBe(200);
  expect((await theirs.send(`/members/${office.id}`, { action: 'ban', reason: 'No reason' })).status).toBe(
    409,
  );
  await office.send(`/members/${seller.id}`, { action: 'remove-moderator' });
  expect((await theirs.open('')).status).toBe(403);
});

test('without a mail server a moderator finds the member and issues the password link', async () => {
  const account = newAccount();
  const { id } = await server.get('/me', await codeFlow(server.url).token('sign-up', account));
  expect((await visit(`${server.url}/account/forgot`)).text).toContain('Contact a moderator');
  expect((await office.open(`/members?q=${account.email.toUpperCase()}`)).text).toContain(`/members/${id}`);
  const [link] = (await office.send(`/members/${id}`, { action: 'reset-link' })).text.match(
    /http[^"]+token=[^"]+/,
  );
  await visit(link, { password: 'another password' });
  expect(
    (await codeFlow(server.url).submit('sign-in', { ...account, password: 'another password' })).status,
  ).toBe(303);
});

test('a block hides a member’s ads and vacancies from the blocker alone', async () => {
  await acquireEverything(server, seller.token);
  const { token } = await server.member();
  const seenBy = async (viewer) =>
    [...(await server.all('/ads', viewer)), ...(await server.all('/vacancies', viewer))].length;
  await server.ok('PUT', `/me/blocks/${seller.id}`, { token });
  expect(await server.all('/me/blocks', token)).toMatchObject([{ id: seller.id }]);
  expect([await seenBy(token), await seenBy(undefined)]).toEqual([0, 2]);
  await server.ok('DELETE', `/me/blocks/${seller.id}`, { token });
  expect(await seenBy(token)).toBe(2);
});
