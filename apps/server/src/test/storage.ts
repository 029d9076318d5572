import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from '../platform/ids';

export async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/**
 * An empty folder, and an empty database of the PostgreSQL server at `postgresUrl` if one is given. With
 * `mayBeMigrated`, it is a copy of the run's migrated template where there is one.
 */
export async function freshStorage(
  postgresUrl = process.env.TEST_DATABASE_URL,
  { mayBeMigrated = false } = {},
) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'city-guide-'));
  const name = `test_${newId()}`;
  if (postgresUrl) {
    const template = (mayBeMigrated && process.env.TEST_POSTGRES_TEMPLATE) || 'default';
    await administer(postgresUrl, `create database "${name}" template ${template}`);
  } else {
    const template = mayBeMigrated ? process.env.TEST_MIGRATED_TEMPLATE : process.env.TEST_EMPTY_TEMPLATE;
    if (template) await cp(template, join(DATA_DIR, 'database'), { recursive: true });
  }
  return {
    env: { DATA_DIR, ...(postgresUrl && { DATABASE_URL: new URL(`/${name}`, postgresUrl).href }) },
    async remove() {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (postgresUrl) await administer(postgresUrl, `drop database "${name}" with (force)`);
    },
  };
}
