import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

/** The gzipped size of the scripts that the page loads before any route. */
export function webEntryBytes() {
  const scripts = readFileSync('dist/web/index.html', 'utf8').match(/\/_expo\/[^"]+\.js/g);
  if (!scripts) throw new Error('dist/web/index.html names no scripts.');
  return scripts.reduce((sum, path) => sum + gzipSync(readFileSync(`dist/web${path}`)).length, 0);
}
