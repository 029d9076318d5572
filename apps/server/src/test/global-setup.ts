import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import buildServer from '../../../../scripts/build-server.mjs';
import { createPglite } from '../platform/database/pglite';

/** Builds the server, and one empty embedded database that each test copies instead of making its own. */
export default async function setup() {
  const folder = await mkdtemp(join(tmpdir(), 'city-guide-template-'));
  process.env.TEST_EMBEDDED_TEMPLATE = join(folder, 'database');
  await Promise.all([buildServer(), createPglite(process.env.TEST_EMBEDDED_TEMPLATE)]);
  return () => rm(folder, { recursive: true });
}
