import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { packagePath } from '../platform/paths';
import { BACKOFFICE_KEY, connect } from './client';

const CLI = packagePath('dist', 'cli.js');

const optionsFor = (env) => ({
  cwd: env.DATA_DIR,
  env: { PATH: process.env.PATH, PORT: '0', DEMO_ADS: '0', BACKOFFICE_KEY, ...env },
});

/** Runs a `city-guide` command to its end. */
export const runCommand = (args: string[], env): Promise<{ code: number; output: string }> =>
  new Promise((resolve) =>
    execFile(process.execPath, [CLI, ...args], optionsFor(env), (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code) : 0, output: stdout + stderr }),
    ),
  );

/** The built server as a process of its own, which ends with the test at the latest. */
export async function spawnServer(env, command = 'demo') {
  const child = spawn(process.execPath, [CLI, command], optionsFor(env));
  const exited = once(child, 'exit');
  let output = '';
  async function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return (await exited)[0];
  }
  onTestFinished(() => kill('SIGKILL'));

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running on (\S+)/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  return { ...connect(url), url, pid: child.pid, kill, output: () => output };
}
