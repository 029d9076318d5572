import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { npm } from './npm.mjs';

export default function buildWeb() {
  console.error('Building the web app, which takes a minute or two the first time…');
  npm(['exec', '--', 'expo', 'export', '--platform', 'web', '--output-dir', '../../dist/web'], {
    cwd: 'apps/mobile',
    // One web build serves any language.
    env: { CITY_LOCALE: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
  // The server sends these as they are, and compresses nothing for each visitor.
  for (const name of readdirSync('dist/web', { recursive: true }).filter((file) =>
    /\.(js|css|ttf)$/.test(file),
  )) {
    const path = join('dist/web', name);
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
  }
}
