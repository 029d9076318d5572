import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startTestServer, type Options, type TestServer } from './start';
import { freshStorage } from './storage';

export { freshStorage, startTestServer, type TestServer };

/** One server for all the tests of a file. Its properties are there once the first test starts. */
export function serverForTests(options?: Options): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}

/** The settings of a fresh storage that is removed after the test. Pass '' for the embedded database. */
export async function storageForTest(postgresUrl?: string) {
  const { env, remove } = await freshStorage(postgresUrl);
  onTestFinished(remove);
  return env;
}
