import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { acquireEverything } from '../../../test/belongings';
import { boardOf, sofa } from '../../../test/board';
import { codeFlow, newAccount, visit } from '../../../test/browser';
import { newModerator } from '../../../test/office';
import { serverForTests } from '../../../test/server';
import { photoKeys } from '../../board/photos/addresses';

const server = serverForTests();
const PHONE = '2025550142';

/** The tables with a row that holds the text in any column. */
async function tablesHolding(text) {
  const tables = await server.db.introspection.getTables();
  const found = [];
  for (const { name } of tables) {
    const { rows } =
      await sql`select from ${sql.table(name)} as entry where strpos(entry::text, ${text}) > 0 limit 1`.execute(
        server.db,
      );
    if (rows.length > 0) found.push(name);
  }
  return found;
}

const WAYS = {
  'in the app': ({ token }) => server.ok('DELETE', '/me', { token }),
  'on the web page': ({ account }) => visit(`${server.url}/account/delete`, { ...account, sure: 'on' }),
};

test.each(Object.keys(WAYS))(
  'an account deleted %s leaves no id, name, email, phone or photo',
  async (way) => {
    const account = { ...newAccount(), name: 'Sample leaver' };
    const flow = codeFlow(server.url);
    const token = await flow.token('sign-up', account);
    const { id } = await server.get('/me', token);
    const owned = await acquireEverything(server, token);
    const board = boardOf(server);
    const unusedPhoto = await board.photo(token);

    const office = await newModerator(server);
    const othersAd = await board.publish(office.token, sofa({ phone: '085 012 3456' }));
    await server.ok('POST', '/reports', {
      token,
      body: { targetType: 'ad', targetId: othersAd.id, reason: 'spam' },
    });
    await server.ok('POST', '/reports', {
      token: office.token,
      body: { targetType: 'ad', targetId: owned.ad.id, reason: 'scam', note: PHONE },
    });
    await server.ok('PUT', `/me/blocks/${office.id}`, { token });
    await server.ok('PUT', `/me/blocks/${id}`, { token: office.token });
    await board.decide(await board.post(token, sofa({ title: `Ring ${PHONE}` })), 'reject', {
      reason: `Remove ${PHONE}`,
    });
    await flow.submit('sign-in', account);
    await office.send(`/members/${id}`, { action: 'reset-link' });
    await office.send(`/members/${id}`, { action: 'ban', reason: `Spam from ${account.email}` });
    expect((await tablesHolding(id)).length).toBeGreaterThan(20);

    await WAYS[way]({ token, account });

    for (const trace of [id, account.name, account.email, PHONE])
      expect(await tablesHolding(trace)).toEqual([]);
    for (const key of [owned.photo, unusedPhoto].flatMap((photo) => Object.values(photoKeys(photo.id)))) {
      expect(await server.context.photos.get(key)).toBeUndefined();
    }
    expect((await server.call('GET', '/me', { token })).status).toBe(401);
    expect((await server.get(`/organisations/${owned.place.id}`)).ratingCount).toBe(0);
    expect((await server.get(`/ads/${othersAd.id}`)).status).toBe('active');
    expect((await office.open('/audit')).text).toContain('Banned a deleted account');
  },
);

test('the web page deletes nothing without the right password and the tick', async () => {
  const account = newAccount();
  const token = await codeFlow(server.url).token('sign-up', account);
  for (const form of [account, { ...account, password: 'wrong', sure: 'on' }]) {
    expect((await visit(`${server.url}/account/delete`, form)).status).toBe(400);
  }
  expect((await server.get('/me', token)).email).toBe(account.email);
});
