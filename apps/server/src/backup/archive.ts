import { z } from 'zod';

/**
 * A backup is a gzipped tar file that neither engine's version matters to: `manifest.json`, then batches of rows
 * as JSON under `tables/<table>/`, then `photos/<key>`. Tables whose comment is "derived" are left out and rebuilt.
 */
export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** The schema that the rows are in. A restore builds that one, loads them, and migrates on from there. */
  migrations: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_ENTRY = 'manifest.json';
export const tableEntry = (table: string, batch: number) => `tables/${table}/${batch}.json`;
export const photoEntry = (key: string) => `photos/${key}`;

export function parseEntry(name: string): { table?: string | undefined; photoKey?: string | undefined } {
  return { table: /^tables\/(\w+)\/\d+\.json$/.exec(name)?.[1], photoKey: /^photos\/(.+)$/.exec(name)?.[1] };
}
