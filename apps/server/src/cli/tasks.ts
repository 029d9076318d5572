import { readFile } from 'node:fs/promises';
import { backUp } from '../backup/backup';
import { restore } from '../backup/restore';
import { settleSampleCity } from '../demo/sample-city/load';
import { importFeedFile } from '../modules/guide/feed/import-feed';
import { adoptDatabase } from '../open-context';
import type { Context } from '../platform/context';

async function importFile(context: Context, file: string): Promise<string> {
  const bytes = await readFile(file);
  await adoptDatabase(context);
  await settleSampleCity(context);
  const { imported, skipped, skippedCount } = await importFeedFile(context, bytes);
  const causes = skipped.map(({ path, reason }) => `  ${path}: ${reason}`);
  return [`Imported ${imported} records and skipped ${skippedCount}.`, ...causes].join('\n');
}

/** The commands that work on a file. Each returns what to tell the operator. */
export const TASKS = { import: importFile, backup: backUp, restore };

export type TaskRequest = { task: keyof typeof TASKS; file: string };
