import { z } from 'zod';
import { momentSchema } from '../common/moment';
import { reportReasons, reportTargetTypes } from './report-reasons';

const flagSchema = z.object({
  code: z.enum([
    'listed-word',
    'link-in-text',
    'phone-in-text',
    'known-phone',
    'taken-down-before',
    'same-text',
    'same-photo',
    'odd-price',
  ]),
  text: z.string(),
});

/** A hint for a moderator. It decides nothing. */
export type Flag = z.input<typeof flagSchema>;

const complaintSchema = z.object({ reason: z.enum(reportReasons), note: z.string().nullable() });

export const queueItemSchema = z.object({
  type: z.enum(reportTargetTypes),
  id: z.string(),
  revision: z.number(),
  /** Whether it waits for approval. Otherwise it is here for its reports alone. */
  isWaiting: z.boolean(),
  since: momentSchema,
  /** These four are of the version that an approval would publish. */
  title: z.string(),
  text: z.string(),
  facts: z.record(z.string(), z.string()),
  photos: z.array(z.object({ url: z.string(), thumbUrl: z.string() })),
  flags: z.array(flagSchema),
  /** One for each member: their latest open report, with their earlier ones. */
  reports: z.array(complaintSchema.extend({ earlier: z.array(complaintSchema).optional() })),
});
