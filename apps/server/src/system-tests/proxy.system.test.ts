import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { packagePath } from '../platform/paths';
import { codeFlow, newAccount } from '../test/browser';
import { freePorts } from '../test/free-ports';
import { spawnServer } from '../test/process';
import { storageForTest } from '../test/server';

/** Runs the manual's own nginx block, with this test's ports and a self-signed certificate, which it returns. */
async function startNginx(folder, port, upstream) {
  const certificate = '-x509 -newkey rsa:2048 -nodes -subj /CN=guide -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req ${certificate} -keyout privkey.pem -out fullchain.pem`.split(' '), {
    cwd: folder,
    stdio: 'ignore',
  });
  const block = /```nginx\n(.*?)```/s
    .exec(readFileSync(packagePath('docs', 'running.md'), 'utf8'))[1]
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/ssl/guide', folder)
    .replace('http://127.0.0.1:4000', upstream);
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${paths.join(' ')} ${block} }`,
  );
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  await once(nginx, 'spawn');
  const exited = once(nginx, 'exit');
  onTestFinished(async () => void (nginx.kill() && (await exited)));
  return readFileSync(join(folder, 'fullchain.pem'));
}

test('behind the documented nginx, with no TRUST_PROXY, each visitor has their own limits', async () => {
  const [port] = await freePorts(1);
  const env = { ...(await storageForTest()), PUBLIC_URL: `https://127.0.0.1:${port}` };
  const server = await spawnServer(env, 'start');
  const ca = await startNginx(env.DATA_DIR, port, server.url);

  /** Each visitor connects from a loopback address of their own. */
  async function visit(visitor, path, content?, extra = {}) {
    const encoded = new Response(content);
    const headers = { ...Object.fromEntries(encoded.headers), origin: env.PUBLIC_URL, ...extra };
    const options = {
      ca,
      headers,
      method: content ? 'POST' : 'GET',
      localAddress: `127.0.0.${visitor}`,
      agent: false,
    };
    const body = Buffer.from(await encoded.arrayBuffer());
    const [reply] = await once(request(env.PUBLIC_URL + path, options).end(body), 'response');
    return { status: reply.statusCode, headers: reply.headers, text: await text(reply) };
  }
  const flow = codeFlow(server.url);
  const signUp = (visitor, headers?) =>
    visit(visitor, `/account/sign-up?${flow.query}`, new URLSearchParams(newAccount()), headers);
  await vi.waitFor(() => visit(2, '/health'), 30_000);

  for (let count = 0; count < 20; count++) expect((await signUp(2)).headers.location).toContain('code=');
  expect((await signUp(2, { 'x-forwarded-for': '203.0.113.1' })).status).toBe(429);
  const { headers } = await signUp(3);
  expect(headers['strict-transport-security']).toContain('max-age');
  const { token } = await flow.exchange(headers.location);

  // Larger than the 1 MB that nginx allows by default.
  const raw = { width: 1000, height: 1000, channels: 3 };
  const form = new FormData();
  form.set(
    'file',
    new Blob([await sharp(randomBytes(3e6), { raw }).png().toBuffer()], { type: 'image/png' }),
  );
  expect((await visit(3, '/api/v1/photos', form, { authorization: `Bearer ${token}` })).status).toBe(201);
});
