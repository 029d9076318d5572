import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/**/*.test.{ts,tsx}', 'packages/**/*.test.ts', 'scripts/*.test.mjs'],
    exclude: ['**/node_modules/**', '**/*.system.test.ts'],
    globalSetup: 'apps/server/src/test/global-setup.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
