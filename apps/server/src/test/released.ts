import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, vi } from 'vitest';
import { WARSAW } from './cities';
import { startTestServer } from './server';

type Recording = {
  madeAt: string;
  answers: { path: string; token?: string; status: number; body?: unknown }[];
  /** The SHA-256 of each, by its address. */
  photos: Record<string, string>;
};

/**
 * A real city's data folder as a release left it, with posts in every state, and a recording of what that release
 * answered about it. Never regenerate one.
 */
export function unpackRelease(version: string) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'city-guide-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const archive = readFileSync(new URL(`../schema/fixtures/${version}.tar.br`, import.meta.url));
  execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input: brotliDecompressSync(archive) });
  return { DATA_DIR, ...JSON.parse(readFileSync(join(DATA_DIR, 'recording.json'), 'utf8')) };
}

/** Starts a server at the time of the recording, and expects the same answers of it. */
export async function replay({ madeAt, answers, photos }: Recording, env: Record<string, string>) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(madeAt), shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const server = await startTestServer({ mode: 'start', env: { ...env, ...WARSAW } });
  onTestFinished(server.stop);

  for (const { path, token, ...answer } of answers)
    expect.soft(await server.call('GET', path, { token }), path).toMatchObject(answer);
  for (const [path, digest] of Object.entries(photos)) {
    const bytes = await (await fetch(server.url + path)).arrayBuffer();
    expect.soft(hash('sha256', Buffer.from(bytes)), path).toBe(digest);
  }
  return server;
}
