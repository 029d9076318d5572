// Installs and builds whatever is missing or stale: node scripts/ensure.mjs [server] [web]
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { npm } from './npm.mjs';

const filesUnder = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

/** Runs `step` unless `stamp` shows that it already ran on these very inputs. */
async function whenChanged(inputs, stamp, step) {
  const hash = createHash('sha1');
  for (const file of inputs.filter(existsSync).flatMap(filesUnder))
    hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await step();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}

const targets = process.argv.slice(2);

// npm writes its own record last, so an install that was cut short is done again.
const record = 'node_modules/.package-lock.json';
if (!existsSync(record) || statSync(record).mtimeMs + 2000 < statSync('package-lock.json').mtimeMs) {
  console.error('Installing the libraries…');
  npm([existsSync('node_modules') ? 'install' : 'ci', '--include=dev', '--ignore-scripts']);
}

if (targets.includes('server')) await (await import('./build-server.mjs')).default();

if (targets.includes('web')) {
  const appFiles = ['src', 'assets', 'index.ts', 'app.config.ts', 'babel.config.js', 'metro.config.js'];
  const inputs = [
    'package-lock.json',
    'packages/contract/src',
    ...appFiles.map((name) => `apps/mobile/${name}`),
  ];
  await whenChanged(inputs, 'dist/web.stamp', async () => (await import('./build-web.mjs')).default());
}
