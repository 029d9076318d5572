import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';

const MARK = '/* prepared */';
const MAX_STATEMENTS = 500;

/**
 * Ends a hot query whose best plan does not depend on its values: `query.modifyEnd(prepared)`. Each connection
 * then parses and plans it once.
 */
export const prepared = sql.raw(MARK);

/** A value that the planner cannot look at. PostgreSQL goes on planning a prepared query whose values it can use. */
export const unseen = (value: unknown, type: string) =>
  sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

/** Gives marked queries a name, which is how node-postgres knows to keep them prepared. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  const wrappers = new WeakMap<PoolClient, PostgresPoolClient>();

  function nameOf(text: string) {
    if (!names.has(text) && text.endsWith(MARK) && names.size < MAX_STATEMENTS)
      names.set(text, `s${names.size}`);
    return names.get(text);
  }

  function wrap(client: PoolClient) {
    const query = (text: string, values: unknown[]) => client.query({ text, values, name: nameOf(text) });
    // Kysely also types a cursor form of `query`, which nothing here uses.
    const wrapper = { query, release: () => client.release() } as unknown as PostgresPoolClient;
    wrappers.set(client, wrapper);
    return wrapper;
  }

  return {
    async connect() {
      const client = await pool.connect();
      return wrappers.get(client) ?? wrap(client);
    },
    end: () => pool.end(),
  };
}
