import { spawn } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCommand, spawnServer } from '../test/process';
import { storageForTest } from '../test/server';
import { packagePath } from './paths';

test('after kill -9 during the first start, the next start works and nothing half written stays', async () => {
  const env = await storageForTest('');
  const at = (path) => join(env.DATA_DIR, path);
  const partials = () =>
    ['.', 'photos/ab', 'backups']
      .flatMap((folder) => readdirSync(at(folder)))
      .filter((name) => name.includes('.partial'));
  rmSync(at('database'), { recursive: true });
  for (const path of [
    'photos/ab/abc.jpg',
    'photos/ab/abd.jpg.x1.partial',
    'backups/city.backup.x2.partial',
    'backups/film.mp4.partial',
  ]) {
    mkdirSync(dirname(at(path)), { recursive: true });
    writeFileSync(at(path), 'bytes');
  }

  const first = spawn(process.execPath, [packagePath('dist', 'cli.js'), 'demo'], {
    env: { ...env, PORT: '0' },
  });
  onTestFinished(() => void first.kill('SIGKILL'));
  await expect.poll(() => partials().join(), { timeout: 60_000 }).toContain('database.partial');
  first.kill('SIGKILL');
  mkdirSync(at('database.partial-abandoned'));

  const server = await spawnServer(env);
  expect(await server.get('/city')).toMatchObject({ isSample: true });
  expect(await runCommand(['backup', 'backups/city.backup'], env)).toMatchObject({ code: 0 });
  await expect.poll(partials, { timeout: 30_000 }).toEqual(['film.mp4.partial']);
  expect(readdirSync(at('photos/ab'))).toEqual(['abc.jpg']);
});
