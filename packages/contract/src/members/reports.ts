import { z } from 'zod';

import { maxReportNoteLength, reportReasons, reportTargetTypes } from './report-reasons';

export const reportInputSchema = z.strictObject({
  targetType: z.enum(reportTargetTypes),
  targetId: z.string().min(1).max(200),
  reason: z.enum(reportReasons),
  note: z.string().trim().max(maxReportNoteLength).optional(),
});
export type ReportInput = z.input<typeof reportInputSchema>;
