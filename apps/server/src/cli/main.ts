#!/usr/bin/env node
import { populate } from 'dotenv';
import { existsSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { readEnvFile } from '../platform/env-file';
import { OperatorError, Problem, withCauses } from '../platform/problem';
import { readSettings } from '../platform/settings';
import { writeTexts } from '../platform/texts-file';
import { serve } from './serve';

const USAGE = `Usage: city-guide <command>

  start           Serve the API, the web app and the back office
  demo            The same on loopback, with sample members and ads and the demo controls
  import <file>   Load a provider's JSON feed, or an RSS, Atom or JSON news feed
                  With --allow-removal, even one that removes most of a section
  backup <file>   Write the database and the photos to one file, also while the server runs
  restore <file>  Read a backup into a new DATA_DIR, or into an empty database at DATABASE_URL
  texts <file>    Write out all texts and search words in the city's language, to translate for TEXTS_FILE

Settings come from the environment and, except for the demo, from ./.env. The package's .env.example lists them.`;

const ALLOW_REMOVAL = '--allow-removal';

async function run([command, ...words]: string[]) {
  const allowRemoval = command === 'import' && words.includes(ALLOW_REMOVAL);
  const [file, ...rest] = allowRemoval ? words.filter((word) => word !== ALLOW_REMOVAL) : words;
  if ([command, file].some((word) => word === '--help' || word === '-h')) return console.log(USAGE);
  if (command !== 'demo' && existsSync('.env')) populate(process.env, readEnvFile('.env'));
  if ((command === 'start' || command === 'demo') && !file) return serve(readSettings(command, process.env));
  if ((command === 'import' || command === 'backup' || command === 'restore') && file && rest.length === 0) {
    const { runTask } = await import('./run-task');
    return console.log(
      await runTask(readSettings('start', process.env), { task: command, file: resolve(file), allowRemoval }),
    );
  }
  if (command === 'texts' && file && rest.length === 0) {
    const { city, texts } = readSettings('start', process.env);
    if (existsSync(file))
      throw new OperatorError(`${file} is there already, and may hold a translation. Name a new file.`);
    writeFileSync(file, writeTexts(city.locale, texts));
    return console.log(`Wrote ${file}. Translate it, and name it in TEXTS_FILE.`);
  }
  throw new OperatorError(USAGE);
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  const isExplained =
    error instanceof OperatorError ||
    error instanceof Problem ||
    (error instanceof Error && 'syscall' in error);
  console.error(isExplained ? withCauses(error) : error);
  process.exit(1);
}
