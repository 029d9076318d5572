import { z } from 'zod';
import { adSlotSchema } from './banners';
import { eventListingSchema } from './events';
import { forecastSchema } from './forecast';
import { storySummarySchema } from './news';

export const frontPageSchema = z.object({
  /** The city's date, to which `events` belong. */
  date: z.iso.date(),
  forecast: forecastSchema.nullable(),
  news: z.array(storySummarySchema),
  events: z.array(eventListingSchema),
  adSlots: z.array(adSlotSchema),
});
