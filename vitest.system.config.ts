import { readFileSync } from 'node:fs';
import { defineConfig } from 'vitest/config';
import { projectsOf, testFilesIn } from './apps/server/src/test/projects.ts';

const SERVER = 'apps/server/src';
const EMBEDDED_ONLY = /\/(embedded|leftovers|cli\/import|schema\/released)\.test\.ts$/;

/** A test gets its database from `test/server`. Any other would only repeat what `npm test` did. */
const opensDatabase = (file: string) => readFileSync(file, 'utf8').includes("/test/server'");

// The server's tests again on a real PostgreSQL, and those that need other programs or several minutes.
const files = testFilesIn(SERVER).filter(
  (file) => file.endsWith('.system.test.ts') || (opensDatabase(file) && !EMBEDDED_ONLY.test(file)),
);

export default defineConfig({
  test: {
    projects: projectsOf(files),
    globalSetup: [`${SERVER}/test/global-setup.ts`, `${SERVER}/system-tests/global-setup.ts`],
  },
});
