import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from '../../schema/tables';
import { OperatorError } from '../problem';
import type { Settings } from '../settings';
import { openEmbedded } from './embedded';
import { withPreparedStatements } from './prepared';

const { builtins } = pg.types;

// Counts and prices stay below 2^53, and a date has no time zone to shift it.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);

const serverPool = (connectionString: string): pg.PoolConfig => ({
  connectionString,
  max: 10,
  connectionTimeoutMillis: 8000,
  statement_timeout: 60_000,
  options: '-c jit=off -c random_page_cost=1.1 -c work_mem=16MB',
  keepAlive: true,
});

export type Database = {
  db: Db;
  version(): number;
  close(): Promise<void>;
};

/** Both engines sit behind the same driver, so each query is written once and gives the same types. */
export async function openDatabase(settings: Settings, log: FastifyBaseLogger): Promise<Database> {
  const { DATABASE_URL } = settings;
  const engine = DATABASE_URL
    ? { poolConfig: serverPool(DATABASE_URL), release: async () => {} }
    : await openEmbedded(settings.DATA_DIR);

  const pool = new pg.Pool({ ...engine.poolConfig, types });
  // A lost connection fails its query, and the pool opens another. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection was lost')),
  );

  // Only this process can write to the embedded database. To a server others can, so every look may find it changed.
  let writes = 0;
  const version = () => (DATABASE_URL ? ++writes : writes);

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    log({ query }) {
      if (query.query.kind !== 'SelectQueryNode') writes++;
    },
  });

  async function close() {
    await pool.end();
    await engine.release();
  }

  await sql`select 1`.execute(db).catch(async (error: NodeJS.ErrnoException) => {
    await close();
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`${setting}: the database cannot be opened (${error.message || error.code})`);
  });

  return { db, version, close };
}
