import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from '../platform/ids';
import { readSettings, type Mode } from '../platform/settings';
import { startServer } from '../server';
import { BACKOFFICE_KEY, connect } from './client';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder, and an empty database of the PostgreSQL server at `postgresUrl` if one is given. */
export async function freshStorage(postgresUrl = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'city-guide-'));
  const template = process.env.TEST_EMBEDDED_TEMPLATE;
  if (template && !postgresUrl) await cp(template, join(DATA_DIR, 'database'), { recursive: true });
  const name = `test_${newId()}`;
  if (postgresUrl) await administer(postgresUrl, `create database "${name}"`);
  return {
    env: { DATA_DIR, ...(postgresUrl && { DATABASE_URL: new URL(`/${name}`, postgresUrl).href }) },
    async remove() {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (postgresUrl) await administer(postgresUrl, `drop database "${name}" with (force)`);
    },
  };
}

export type Options = { mode?: Mode; env?: Record<string, string> };

/** The real server on a free port: on the embedded database, or on PostgreSQL with `TEST_DATABASE_URL`. */
export async function startTestServer({ mode = 'demo', env }: Options = {}) {
  const storage = env?.DATA_DIR ? undefined : await freshStorage();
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
