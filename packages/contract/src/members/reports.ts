import { z } from 'zod';
import { blankable, textField } from '../common/fields';
import { maxReportNoteLength, reportReasons, reportTargetTypes } from './report-reasons';

export const reportInputSchema = z.strictObject({
  targetType: z.enum(reportTargetTypes),
  targetId: textField({ min: 1, max: 200 }),
  reason: z.enum(reportReasons),
  note: blankable(textField({ max: maxReportNoteLength, multiline: true })),
});
export type ReportInput = z.output<typeof reportInputSchema>;
