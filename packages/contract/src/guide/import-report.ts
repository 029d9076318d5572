import { z } from 'zod';

const skippedRecordSchema = z.object({ path: z.string(), id: z.string().nullable(), reason: z.string() });
export type SkippedRecord = z.input<typeof skippedRecordSchema>;

export const importReportSchema = z.object({
  imported: z.number(),
  /** The first thousand; `skippedCount` counts them all. */
  skipped: z.array(skippedRecordSchema),
  skippedCount: z.number(),
  /** Faulty optional fields of records that were loaded without them. Left out if there are none. */
  dropped: z.array(skippedRecordSchema).optional(),
  droppedCount: z.number().optional(),
  /** The sections that kept their data because the feed would remove too much. `skipped` names them too. */
  held: z.array(z.string()).optional(),
  /** Set if the feed had faults and nothing of it was loaded. */
  failure: z.string().optional(),
});
export type ImportReport = z.input<typeof importReportSchema>;

export const importQuerySchema = z.object({
  allowRemoval: z.stringbool().optional().describe('Imports the feed even if it removes most of a section'),
});
