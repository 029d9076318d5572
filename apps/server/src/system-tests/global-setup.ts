import { administer } from '../test/storage';
import { migrateStorage } from '../test/templates';
import { startPostgres } from './services';

export default async function setup() {
  const postgres = await startPostgres();
  await administer(postgres.url, 'create database migrated');
  await migrateStorage({ DATABASE_URL: new URL('/migrated', postgres.url).href });
  Object.assign(process.env, { TEST_DATABASE_URL: postgres.url, TEST_POSTGRES_TEMPLATE: 'migrated' });
  return postgres.remove;
}
