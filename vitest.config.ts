import { defineConfig } from 'vitest/config';
import { projectsOf, testFilesIn } from './apps/server/src/test/projects.ts';

const files = ['apps/server/src', 'packages/contract/src', 'scripts'].flatMap(testFilesIn);

export default defineConfig({
  test: {
    projects: projectsOf(files.filter((file) => !file.endsWith('.system.test.ts'))),
    globalSetup: 'apps/server/src/test/global-setup.ts',
  },
});
