// Installs the project outside its checkout and runs each command: node scripts/check-package.mjs [tarball] [git]
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { npm } from './npm.mjs';

const SOURCES = {
  tarball(folder) {
    npm(['pack', '--silent', '--pack-destination', folder]);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  // The last commit, not the working tree.
  git: () => `git+${pathToFileURL(process.cwd())}`,
};

async function check(folder) {
  const command = join(folder, 'node_modules/.bin/city-guide');
  const options = (env) => ({
    cwd: folder,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const run = (args, env) => execFileSync(command, args, options(env));

  async function whileServing(mode, env, look) {
    const server = spawn(command, [mode], { ...options(env), stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(server, 'exit');
    try {
      const [output] = await Promise.race([once(server.stdout, 'data'), exited]);
      const url = /running on (\S+)/.exec(output)[1];
      await look(async (path, status = 200) => {
        const reply = await fetch(url + path);
        assert.equal(reply.status, status, path);
        return reply.text();
      });
    } finally {
      server.kill();
      await exited;
    }
  }

  assert.equal(existsSync(join(folder, 'node_modules/expo')), false);
  assert.match(run(['--help']), /restore <file>/);
  await whileServing('demo', { DEMO_ADS: '5' }, async (get) => {
    const { items } = JSON.parse(await get('/api/v1/ads'));
    assert.equal(items.length, 5);
    assert.match(await get(`/ads/${items[0].id}`), /og:title/);
    assert.match(await get('/ads/missing', 404), /<script src="\/_expo/);
    for (const page of ['/', '/backoffice']) {
      const files = [...(await get(page)).matchAll(/(?:src|href)="(\/[^"]+\.(?:js|css)[^"]*)"/g)];
      assert.notEqual(files.length, 0, page);
      for (const [, file] of files) await get(file);
    }
  });

  // From here on it is the manual's own German city.
  const manual = readFileSync(join(folder, 'node_modules/city-guide/docs/running.md'), 'utf8');
  writeFileSync(join(folder, '.env'), /```dotenv\n(.*?)```/s.exec(manual)[1]);
  await whileServing('start', {}, async (get) => {
    for (const page of ['/', '/account/sign-in']) assert.match(await get(page), /lang="de.*Stadtblatt/s);
    assert.deepEqual(JSON.parse(await get('/api/v1/emergency-numbers')).items, []);
    assert.match(run(['import', 'node_modules/city-guide/docs/feed.example.json']), /skipped 0/);
    assert.match(run(['backup', 'city.backup']), /Backed up/);
  });
  assert.match(run(['restore', 'city.backup'], { DATA_DIR: 'restored' }), /Restored/);
  await whileServing('start', { DATA_DIR: 'restored' }, (get) => get('/health'));
}

for (const way of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SOURCES)) {
  const folder = mkdtempSync(join(tmpdir(), 'city-guide-install-'));
  try {
    writeFileSync(join(folder, 'package.json'), '{ "private": true }');
    npm(['install', '--no-audit', '--no-fund', '--engine-strict', SOURCES[way](folder)], { cwd: folder });
    await check(folder);
    console.log(`Installed from ${way}: every command works.`);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
