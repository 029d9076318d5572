import { parse } from 'dotenv';
import { readFileSync } from 'node:fs';
import { OperatorError } from './problem';

/** Node's own reader drops the setting after a BOM or an indented line, and says nothing. */
export function readEnvFile(path: string) {
  const bytes = readFileSync(path);
  if (bytes.includes(0)) throw new OperatorError(`${path} is in UTF-16. Save it as UTF-8.`);
  const settings = parse(bytes);
  const garbled = Object.keys(settings).find((name) => settings[name]?.includes('\uFFFD'));
  if (garbled)
    throw new OperatorError(`${garbled} cannot be read, since ${path} is not in UTF-8. Save it as UTF-8.`);
  return settings;
}
