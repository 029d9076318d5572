import { readdirSync, readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';
import base from './vitest.config.ts';

const SERVER = 'apps/server/src';

/** A test gets its database from `test/server`. Any other would only repeat what `npm test` did. */
const opensDatabase = (file: string) => readFileSync(file, 'utf8').includes("/test/server'");

// The server's tests again on a real PostgreSQL, and those that need other programs or several minutes.
export default defineConfig({
  test: {
    ...base.test,
    include: readdirSync(SERVER, { recursive: true })
      .map((name) => `${SERVER}/${name}`)
      .filter(
        (file) => file.endsWith('.system.test.ts') || (/\.test\.tsx?$/.test(file) && opensDatabase(file)),
      ),
    // These are about the embedded database alone.
    exclude: ['**/{embedded,leftovers}.test.ts', '**/cli/import.test.ts', '**/schema/released.test.ts'],
    globalSetup: [`${SERVER}/test/global-setup.ts`, `${SERVER}/system-tests/global-setup.ts`],
  },
});
