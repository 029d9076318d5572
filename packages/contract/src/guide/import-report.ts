import { z } from 'zod';

const skippedRecordSchema = z.object({ path: z.string(), id: z.string().nullable(), reason: z.string() });
export type SkippedRecord = z.input<typeof skippedRecordSchema>;

export const importReportSchema = z.object({
  imported: z.number(),
  /** The first thousand; `skippedCount` counts them all. */
  skipped: z.array(skippedRecordSchema),
  skippedCount: z.number(),
});
export type ImportReport = z.input<typeof importReportSchema>;
