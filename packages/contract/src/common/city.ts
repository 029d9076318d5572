import { z } from 'zod';

const siteSchema = z.object({
  name: z.string(),
  /** Its address is relative to the server. */
  logo: z.object({ url: z.string(), aspectRatio: z.number() }).optional(),
});

export type Site = z.input<typeof siteSchema>;

export const citySchema = z.object({
  name: z.string(),
  isSample: z.boolean(),
  centre: z.object({ lat: z.number(), lon: z.number() }),
  timeZone: z.string(),
  currency: z.string(),
  locale: z.string(),
  phoneRegion: z.string(),
  /** The publisher, where it has a name or a logo of its own. */
  site: siteSchema.optional(),
  /** Where there is a list, an ad's district is one of these. */
  districts: z.array(z.string()).optional(),
});

export type City = z.input<typeof citySchema>;
