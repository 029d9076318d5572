import { readFile } from 'node:fs/promises';
import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import { settleSampleCity } from '../demo/sample-city/load';
import { importFeed } from '../modules/guide/feed/import-feed';
import { adoptDatabase } from '../open-context';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/problem';
import { inStoredCity, rememberCity } from '../platform/stored-city';

export type TaskRequest = { task: 'import' | 'backup' | 'restore'; file: string; allowRemoval?: boolean };

async function importFile(opened: Context, { file, allowRemoval }: TaskRequest): Promise<string> {
  const bytes = await readFile(file);
  await adoptDatabase(opened);
  const context = await inStoredCity(opened);
  await rememberCity(context);
  // Only a server loads the sample, whose pictures are at its own address.
  if (!context.settings.city.isSample) await settleSampleCity(context);
  const report = await importFeed(context, { source: 'command', allowRemoval }, () => ({ bytes }));
  const { imported, skipped, skippedCount, dropped = [], failure } = report;
  const lines = [
    failure ?? `Imported ${imported} records and skipped ${skippedCount}.`,
    ...skipped.map(({ path, reason }) => `  ${path}: ${reason}`),
    ...dropped.map(({ path, reason }) => `  ${path} was loaded without ${reason}`),
  ].join('\n');
  if (failure) throw new OperatorError(lines);
  return lines;
}

/** Runs a command that works on a file, and returns what to tell the operator. */
export function performTask(context: Context, request: TaskRequest): Promise<string> {
  if (request.task === 'import') return importFile(context, request);
  return (request.task === 'backup' ? backUp : restore)(context, request.file);
}
