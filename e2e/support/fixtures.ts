import { test as base, expect } from '@playwright/test';
import { createApiClient, type ApiClient, type Member } from './api';
import { startDemoServer, type DemoServer } from './demo-server';
import { withServices } from './services';

type TestFixtures = { client: ApiClient; member: Member };
type WorkerFixtures = {
  settings: Record<string, string>;
  onServices: boolean;
  storage: Record<string, string>;
  server: DemoServer;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  /** The server's environment. A file that sets it with `test.use` gets a server of its own. */
  settings: [{}, { scope: 'worker', option: true }],

  /** Whether the server runs on PostgreSQL and an S3 store. */
  onServices: [false, { scope: 'worker', option: true }],

  storage: [
    ({ onServices }, provide) => (onServices ? withServices(provide) : provide({})),
    { scope: 'worker', timeout: 180_000 },
  ],

  server: [
    async ({ settings, storage }, provide) => {
      const server = await startDemoServer({ ...storage, ...settings });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  client: async ({ server }, provide) => {
    const client = createApiClient(server.url);
    await provide(client);
    await client.demo('faults', { mode: 'none' });
    await client.demo('clock', { now: new Date().toISOString() });
  },

  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  /** A new member, signed in to `page`. */
  member: async ({ client, page }, provide) => {
    const member: Member = await client.demo('members');
    await page.goto('/health');
    await page.evaluate((token) => localStorage.setItem('session-token', token), member.token);
    await provide(member);
  },
});

export { expect };
