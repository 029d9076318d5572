import { execFileSync } from 'node:child_process';

const FIND = 'command -v chromium || command -v chromium-browser || command -v google-chrome';

export const chromiumPath = execFileSync('sh', ['-c', FIND], { encoding: 'utf8' }).trim();
