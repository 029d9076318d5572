import { readSettings, type Mode } from '../platform/settings';
import { startServer } from '../server';
import { BACKOFFICE_KEY, connect } from './client';
import { freshStorage } from './storage';

export type Options = { mode?: Mode; env?: Record<string, string> };

/** The real server on a free port: on the embedded database, or on PostgreSQL with `TEST_DATABASE_URL`. */
export async function startTestServer({ mode = 'demo', env }: Options = {}) {
  const storage = env?.DATA_DIR ? undefined : await freshStorage(undefined, { mayBeMigrated: true });
  const defaults = { PORT: '0', DEMO_ADS: '0', LOG_LEVEL: 'error', BACKOFFICE_KEY };
  const server = await startServer(readSettings(mode, { ...defaults, ...storage?.env, ...env }));
  return {
    ...server,
    ...connect(server.url),
    db: server.context.db,
    async stop() {
      await server.stop();
      await storage?.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
