import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { build } from 'esbuild';

/** Bundles the server's own code and the contract. Libraries stay in node_modules. */
export default async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const { outputFiles } = await build({
    entryPoints: {
      cli: 'apps/server/src/cli/main.ts',
      'embedded-worker': 'apps/server/src/platform/database/embedded-worker.ts',
      'terms-worker': 'apps/server/src/modules/board/search/live/terms-worker.ts',
      'feed-worker': 'apps/server/src/modules/guide/feed/reading/feed-worker.ts',
    },
    outdir: 'dist',
    bundle: true,
    // What the code imports late then loads its libraries late too.
    splitting: true,
    chunkNames: 'part-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: Object.keys(dependencies),
    logLevel: 'warning',
    write: false,
  });
  mkdirSync('dist', { recursive: true });
  // Moved into place, since another server may be starting from these files.
  for (const { path, contents } of outputFiles) {
    writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
    renameSync(`${path}.${process.pid}`, path);
  }
  for (const file of readdirSync('dist').map((name) => resolve('dist', name)))
    if (/part-\w+\.js$/.test(file) && !outputFiles.some(({ path }) => path === file))
      rmSync(file, { force: true });
}
