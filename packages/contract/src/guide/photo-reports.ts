import { z } from 'zod';

export const photoReportSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  eventDate: z.iso.date().nullable(),
  coverUrl: z.string().nullable(),
  photoCount: z.number(),
  commentCount: z.number(),
});
export type PhotoReportSummary = z.input<typeof photoReportSummarySchema>;

export const photoReportSchema = photoReportSummarySchema.extend({ photoUrls: z.array(z.string()) });
export type PhotoReport = z.input<typeof photoReportSchema>;
