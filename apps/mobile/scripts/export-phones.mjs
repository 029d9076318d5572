// Builds both phones' bundles as Hermes bytecode, and refuses any source in them that uses what Hermes lacks.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { npm } from '../../../scripts/npm.mjs';
import { gapsIn } from './hermes-gaps.cjs';

const FOLDER = 'dist/phones';

const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler)
  console.warn(`Hermes ships no compiler for Linux on ${process.arch}. NO BYTECODE IS MADE OR CHECKED.`);

const flags = `-p ios -p android --source-maps --output-dir ${FOLDER}${hasCompiler ? '' : ' --no-bytecode'}`;
npm(`exec -- expo export ${flags}`.split(' '), { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });

for (const platform of ['ios', 'android']) {
  const folder = join(FOLDER, '_expo/static/js', platform);
  const bundle = readdirSync(folder).find((name) => name.endsWith(hasCompiler ? '.hbc' : '.js'));
  const { sources, sourcesContent } = JSON.parse(readFileSync(join(folder, `${bundle}.map`), 'utf8'));
  const faults = sources.flatMap((path, index) =>
    gapsIn(path, sourcesContent[index] ?? '').map((gap) => `${path} uses ${gap}, which Hermes lacks.`),
  );
  console.log([`${platform}: ${bundle}, of ${sources.length} modules`, ...faults].join('\n  '));
  if (faults.length > 0) process.exitCode = 1;
}
