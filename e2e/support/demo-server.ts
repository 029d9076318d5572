import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const BACKOFFICE_KEY = 'a-back-office-key-for-the-browser-tests';

export type DemoServer = { url: string; output: string[]; stop: () => Promise<void> };

/** Starts the built demo on a free port and an empty database. */
export async function startDemoServer(
  settings: Record<string, string> = {},
  root = '.',
): Promise<DemoServer> {
  const folder = await mkdtemp(join(tmpdir(), 'city-guide-e2e-'));
  const template = process.env.TEST_MIGRATED_TEMPLATE;
  if (template) await cp(template, join(folder, 'database'), { recursive: true });
  const server = spawn(process.execPath, ['dist/cli.js', 'demo'], {
    cwd: root,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: folder, DEMO_ADS: '0', BACKOFFICE_KEY, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const output: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      output.push(line);
      const [address] = /http:\/\/(?:localhost|127\.0\.0\.1):\d+/.exec(line) ?? [];
      if (address && !line.startsWith('{')) resolve(address);
    });
    void exited.then(() => reject(new Error(`The demo stopped before it was ready:\n${output.join('\n')}`)));
  });

  async function stop() {
    server.kill();
    await exited;
    await rm(folder, { recursive: true });
  }
  return { url, output, stop };
}
