import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { codeFlow } from '../test/browser';
import { WARSAW } from '../test/cities';
import { officeOf } from '../test/office';
import { runCommand, spawnServer } from '../test/process';
import { replay, unpackRelease } from '../test/released';
import { storageForTest } from '../test/server';

/** Each release wrote its own file. Never regenerate one. */
async function restored(version) {
  const env = { ...(await storageForTest()), ...WARSAW };
  const backup = fileURLToPath(new URL(`fixtures/${version}.backup`, import.meta.url));
  expect(await runCommand(['restore', backup], env)).toMatchObject({ code: 0 });
  return env;
}

it('opens the backup of release 0.2.0 with the answers of the folder that it was made from', async () => {
  const { queue, moderatorToken, ...recording } = unpackRelease('0.2.0');
  const server = await replay(recording, await restored('0.2.0'));
  expect(await officeOf(server, moderatorToken).listed()).toEqual(queue);
});

// Its clock was in 2099, so nothing in it expires.
it('opens the backup of release 0.1.0 whole', async () => {
  const server = await spawnServer(await restored('0.1.0'));
  const token = await codeFlow(server.url).token('sign-in', {
    email: 'member@example.com',
    password: 'correct horse battery',
  });
  const items = (path) => server.all(path, token);

  const [ad] = await items('/ads?q=skoda&body=tipper');
  expect(await server.get(`/ads/${ad.id}`, token)).toMatchObject({
    title: 'Škoda tipper',
    price: 29500,
    previousPrice: 31500,
    phone: '+12025550142',
    vehicle: { make: 'Volvo', year: 2015 },
    attributes: { payload: 9000 },
    edit: { description: 'Waiting edit' },
  });
  expect((await fetch(server.url + ad.thumbUrl)).status).toBe(200);
  expect(await items('/me/ads')).toMatchObject([
    { status: 'draft' },
    { rejectionReason: 'Wrong photos' },
    { status: 'active' },
  ]);
  expect(await items('/me/notices')).toMatchObject([{ kind: 'rejected' }, { kind: 'approved' }]);
  expect(await items('/me/saved-ads')).toMatchObject([{ title: 'Scania R450 tractor unit' }]);
  expect(await items('/me/saved-searches')).toMatchObject([{ query: 'make=Volvo' }]);
  expect(await items('/me/vacancies')).toMatchObject([{ title: 'Lorry driver' }]);
  expect(await items('/resumes?q=mechanic')).toMatchObject([{ position: 'Mechanic' }]);
  expect(await items('/me/favourites')).toMatchObject([{ id: 'regal' }]);
  expect(await items('/me/tickets')).toMatchObject([{ status: 'pending' }]);
  expect(await server.get('/organisations/regal')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await server.get('/news/1042')).toMatchObject({ commentCount: 1 });
});
