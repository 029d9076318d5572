import { spawnSync } from 'node:child_process';

/** Runs npm and stops on failure. Its output goes to stderr, which keeps `npm pack --json` readable. */
export function npm(args, { cwd, env } = {}) {
  // A script inherits the flags of the npm command that started it, and these must not apply here.
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(dry_run|json|global|location|prefix|omit)$/i.test(name),
  );
  const { status } = spawnSync('npm', args, {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
