import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { DAY, MINUTE } from '@city-guide/contract/common/durations';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { boardOf, truck } from '../../test/board';
import { codeFlow, newAccount, visit } from '../../test/browser';
import { newEmployer, resume } from '../../test/jobs';
import { newModerator } from '../../test/office';
import { serverForTests } from '../../test/server';

const server = serverForTests({ env: { TRUST_PROXY: '127.0.0.1' } });
let office;
beforeAll(async () => void (office = await newModerator(server)));
afterEach(() => server.setClock(Date.now()));

async function signUp(account) {
  const token = await codeFlow(server.url).token('sign-up', account);
  return { token, ...(await server.get('/me', token)) };
}

test('an employer opens 50 different résumés a day, even at once', async () => {
  const ids = [];
  while (ids.length < 55) {
    const { token } = await server.member();
    for (let n = 0; n < 5; n++) ids.push((await server.ok('POST', '/resumes', { token, body: resume() })).id);
  }
  const { token } = await newEmployer(server);
  const own = await server.ok('POST', '/resumes', { token, body: resume() });
  const open = (id) => server.call('GET', `/resumes/${id}`, { token });
  const answers = await Promise.all(ids.map(open));
  const idWith = (status) => ids[answers.findIndex((answer) => answer.status === status)];

  expect(answers.filter(({ body }) => body.phone)).toHaveLength(50);
  expect((await open(idWith(429))).body.detail).toContain('50 different résumés a day');
  expect([(await open(idWith(200))).status, (await open(own.id)).status]).toEqual([200, 200]);
  await server.setClock(Date.now() + DAY + MINUTE);
  expect((await open(idWith(429))).status).toBe(200);
});

test('past an hour’s share of phones an ad opens without its own, by member or else by address', async () => {
  const [extra, ...share] = await boardOf(server).load(Array(BOARD_LIMITS.phonesPerHour + 1).fill(truck()));
  const from = (address) => ({ headers: { 'x-forwarded-for': address } });
  const open = (id, reader) => server.ok('GET', `/ads/${id}`, reader);
  const readers = {
    address: from('2001:db8::1'),
    member: { ...from('2001:db8::1'), ...(await server.member()) },
  };

  for (const [phoneLimit, reader] of Object.entries(readers)) {
    for (const id of share) expect(await open(id, reader)).toHaveProperty('phone');
    const ad = await open(extra, reader);
    expect(ad).toMatchObject({ title: truck().title, phoneLimit });
    expect([ad.phone, ad.phoneText]).toEqual([undefined, undefined]);
    expect(await open(share[0], reader)).toHaveProperty('phone');
  }
  expect(await open(extra, from('2001:db8::2'))).not.toHaveProperty('phone');
  expect(await open(extra, from('192.0.2.1'))).toHaveProperty('phone');
  await server.setClock(Date.now() + 61 * MINUTE);
  expect(await open(extra, readers.address)).toHaveProperty('phone');
});

test('a ban holds, with its reason, through deleting the account and signing up again, until it is lifted', async () => {
  const account = newAccount();
  let member = await signUp(account);
  async function comeBack() {
    await server.ok('DELETE', '/me', member);
    member = await signUp({ ...account, email: account.email.toUpperCase() });
    return [member.banReason, (await server.call('POST', '/ads', { ...member, body: truck() })).status];
  }
  await office.send(`/members/${member.id}`, { action: 'ban', reason: 'Asks for deposits' });
  expect(await comeBack()).toEqual(['Asks for deposits', 403]);
  expect(await comeBack()).toEqual(['Asks for deposits', 403]);
  expect((await server.get('/me/ads/summary', member.token)).banReason).toBe('Asks for deposits');
  await office.send(`/members/${member.id}`, { action: 'unban' });
  expect(await comeBack()).toEqual([null, 201]);
  expect((await visit(`${server.url}/terms`)).text).toContain('keyed hash of the email address');
});

test('a reset lifts the lock that guesses put on an account', async () => {
  const account = newAccount();
  const { id } = await signUp(account);
  const signIn = async (password) =>
    (await codeFlow(server.url).submit('sign-in', { ...account, password })).status;
  for (let guess = 0; guess < 10; guess++) await signIn('a guess');
  expect(await signIn(account.password)).toBe(429);
  const [link] = (await office.send(`/members/${id}`, { action: 'reset-link' })).text.match(
    /http[^"]+token=[^"]+/,
  );
  await visit(link, { password: 'another password' });
  expect(await signIn('another password')).toBe(303);
});

test('the only moderator can neither step down nor delete the account, and of two only one can', async () => {
  const stepDown = async (who) =>
    (await who.send(`/members/${who.id}`, { action: 'remove-moderator' })).status;
  expect(await stepDown(office)).toBe(409);
  expect((await server.call('DELETE', '/me', { token: office.token })).body.code).toBe('last-moderator');
  const both = [office, await newModerator(server)];
  expect((await Promise.all(both.map(stepDown))).sort()).toEqual([303, 409]);
});
