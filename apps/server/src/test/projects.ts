import { readdirSync, readFileSync } from 'node:fs';
import type { TestProjectInlineConfiguration } from 'vitest/config';

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

export const testFilesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => `${folder}/${name.replaceAll('\\', '/')}`)
    .filter((file) => /\.test\.(tsx?|mjs)$/.test(file));

const needsOwnProcess = (file: string) =>
  file.endsWith('.system.test.ts') || readFileSync(file, 'utf8').includes('vi.mock(');

/**
 * Loading the libraries takes longer than most files' tests, so files share a process. A module's mock would outlive
 * its file there. Projects start in the order of their names, which puts the long system tests first.
 */
export const projectsOf = (files: string[]): TestProjectInlineConfiguration[] => [
  { test: { ...TIMEOUTS, name: 'apart', include: files.filter(needsOwnProcess) } },
  {
    test: {
      ...TIMEOUTS,
      name: 'shared',
      include: files.filter((file) => !needsOwnProcess(file)),
      isolate: false,
      setupFiles: 'apps/server/src/test/fresh-modules.ts',
    },
  },
];
