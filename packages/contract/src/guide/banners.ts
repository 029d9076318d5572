import { z } from 'zod';
import { BANNER_PLACEMENTS } from './kinds';

export const adSlotSchema = z.object({
  id: z.string(),
  placement: z.enum(BANNER_PLACEMENTS),
  title: z.string().nullable(),
  imageUrl: z.string(),
  targetUrl: z.string(),
});
export type AdSlot = z.input<typeof adSlotSchema>;
