import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CONFIGURED_CITY, exampleFeed } from '../../../test/feed';
import { startTestServer } from '../../../test/server';
import { MAX_FEED_BYTES } from './reading/limits';

let answer = (response) => response.end(JSON.stringify(exampleFeed()));
const provider = createServer((_request, response) => answer(response));
let server;

beforeAll(async () => {
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  const FEED_URL = `http://127.0.0.1:${provider.address().port}/feed?key=secret`;
  server = await startTestServer({
    env: { ...CONFIGURED_CITY, FEED_URL, FEED_TIMEOUT_SECONDS: '3', LOG_LEVEL: 'silent' },
  });
  await server.scheduler.runDue();
});

afterAll(async () => {
  await server.stop();
  provider.close().closeAllConnections();
});

const lastImport = () => server.db.selectFrom('feedImports').selectAll().executeTakeFirstOrThrow();

test('pulls at start', async () => {
  expect(await lastImport()).toMatchObject({ kind: 'provider', source: 'pull', imported: 15, failure: null });
});

test.each([
  ['status 503', (response) => response.writeHead(503).end()],
  ['within 3 s', (response) => response.write('{')],
  ['over 32 MB', (response) => response.end(Buffer.alloc(MAX_FEED_BYTES + 1, ' '))],
  ['broke off', (response) => response.destroy()],
  ['cannot be read', (response) => response.end('<html></html>')],
])('the next pull records "%s" and keeps the content', async (cause, respond) => {
  answer = respond;
  await server.setClock(server.context.clock.now().getTime() + 16 * 60_000);
  expect((await lastImport()).failure).toContain(cause);
  expect(await server.all('/organisations')).toHaveLength(2);
});
