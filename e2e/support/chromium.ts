import { execFileSync } from 'node:child_process';

// The headless shell is the same engine without the browser's own window, which is costly to build for each test.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const FIND = NAMES.map((name) => `command -v ${name}`).join(' || ');

export const chromiumPath = execFileSync('sh', ['-c', FIND], { encoding: 'utf8' }).trim();
