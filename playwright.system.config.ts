import { defineConfig } from '@playwright/test';
import base from './playwright.config';

// The board's main job once more, with the server on PostgreSQL and an S3 store.
export default defineConfig({
  ...base,
  testMatch: 'board-main-job.spec.ts',
  globalSetup: undefined,
  outputDir: 'test-results/system',
  use: { ...base.use, onServices: true },
});
