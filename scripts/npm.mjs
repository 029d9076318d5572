import { spawnSync } from 'node:child_process';

/** Runs npm quietly. On failure it stops, with npm's output on stderr, which keeps `npm pack --json` readable. */
export function npm(args, { cwd, env } = {}) {
  // A script inherits the flags of the npm command that started it, and these must not apply here.
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(dry_run|json|global|location|prefix|omit)$/i.test(name),
  );
  const { status, error, output } = spawnSync('npm', args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: Infinity,
    shell: process.platform === 'win32',
  });
  if (error) throw error;
  if (status === 0) return;
  console.error(output.join(''));
  process.exit(status ?? 1);
}
