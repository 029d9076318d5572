import { z } from 'zod';

export const citySchema = z.object({
  name: z.string(),
  isSample: z.boolean(),
  centre: z.object({ lat: z.number(), lon: z.number() }),
  timeZone: z.string(),
  currency: z.string(),
  locale: z.string(),
  phoneRegion: z.string(),
});

export type City = z.input<typeof citySchema>;
