import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../../platform/settings';
import { visit } from '../../../test/browser';
import { serverForTests } from '../../../test/server';

const folder = mkdtempSync(join(tmpdir(), 'city-guide-terms-'));
const file = join(folder, 'terms.txt');
writeFileSync(file, '# House rules\r\nBe <kind>.\r\n\r\nPay on time.');

const server = serverForTests({ env: { TERMS_FILE: file, CONTACT_FILE: file } });
afterAll(() => rmSync(folder, { recursive: true }));

test.each(['/terms', '/contact'])(
  "%s shows the operator's file as headings and plain paragraphs",
  async (path) => {
    expect((await visit(server.url + path)).text).toContain(
      '<h2>House rules</h2><p class="prose">Be &lt;kind>.</p><p class="prose">Pay on time.</p>',
    );
  },
);

test('a file that cannot be read, or a weak cinema secret, stops the start', () => {
  expect(() => readSettings('start', { TERMS_FILE: join(folder, 'missing') })).toThrow(
    'TERMS_FILE: cannot read',
  );
  expect(() => readSettings('start', { CINEMA_SECRET: 'whsec_c2hvcnQ=' })).toThrow('CINEMA_SECRET: must be');
});
