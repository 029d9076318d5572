import { defineConfig } from 'vitest/config';
import base from './vitest.config.ts';

// The server's tests again on a real PostgreSQL, and those that need other programs or several minutes.
export default defineConfig({
  test: {
    ...base.test,
    include: ['apps/server/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', '**/embedded.test.ts'],
    globalSetup: ['apps/server/src/test/global-setup.ts', 'apps/server/src/system-tests/global-setup.ts'],
  },
});
