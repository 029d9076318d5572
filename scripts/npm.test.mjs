import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const run = (word) =>
  spawnSync(process.execPath, ['-e', `import('./scripts/npm.mjs').then(({ npm }) => npm(['${word}']))`], {
    encoding: 'utf8',
  });

test("a tool's output is shown only when it fails", () => {
  expect(run('--version')).toMatchObject({ status: 0, stdout: '', stderr: '' });
  expect(run('no-such-command')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Unknown command'),
  });
});
