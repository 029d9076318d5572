import { expect } from '@playwright/test';
import { startPostgres, startS3 } from '../../apps/server/src/system-tests/services';
import { administer } from '../../apps/server/src/test/storage';

/** Gives `work` the settings of a new PostgreSQL and S3 store, and checks that it left photos in both. */
export async function withServices(work: (settings: Record<string, string>) => Promise<void>) {
  const postgres = await startPostgres();
  let s3;
  try {
    s3 = await startS3();
    await work({ DATABASE_URL: postgres.url, ...s3.env });
    const { rows } = await administer(postgres.url, 'select id from photos');
    expect(rows).not.toEqual([]);
    for (const { id } of rows) expect(await s3.listing()).toContain(id);
  } finally {
    postgres.remove();
    await s3?.remove();
  }
}
