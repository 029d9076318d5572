import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runCommand } from '../test/process';
import { readEnvFile } from './env-file';

const folder = mkdtempSync(join(tmpdir(), 'city-guide-'));
const file = join(folder, '.env');
afterAll(() => rmSync(folder, { recursive: true }));

test.each([
  ['a BOM', '\uFEFFDATA_DIR=/city\nPORT=1'],
  ['a line of spaces', 'PORT=1\n   \nDATA_DIR=/city'],
  ['an indented comment', 'PORT=1\n  # Storage\nDATA_DIR=/city\n  # DATA_DIR=/old'],
  ['a leading tab', 'PORT=1\n\tDATA_DIR=/city'],
  ['Windows line ends, quotes and export', 'export PORT = 1\r\nDATA_DIR="/city" # Storage\r\n'],
])('a file with %s reads as a clean one', (_name, text) => {
  writeFileSync(file, text);
  expect(readEnvFile(file)).toEqual({ DATA_DIR: '/city', PORT: '1' });
});

test.each([
  ['is in UTF-16', Buffer.from('\uFEFFDATA_DIR=/city', 'utf16le'), /^\.env is in UTF-16/],
  [
    'has a value in Windows-1252',
    Buffer.from('SITE_NAME=Kölner Bote', 'latin1'),
    /^SITE_NAME .* not in UTF-8/,
  ],
  [
    'has a key that # cuts short',
    `BACKOFFICE_KEY=x#${'9fK2'.repeat(10)}`,
    /BACKOFFICE_KEY: must be at least 32.*quotes/,
  ],
])('the start stops when the file %s', async (_name, content, message) => {
  writeFileSync(file, content);
  expect(await runCommand(['start'], { DATA_DIR: folder, BACKOFFICE_KEY: undefined })).toEqual({
    code: 1,
    output: expect.stringMatching(message),
  });
});
