import { z } from 'zod';
import { momentSchema } from '../common/moment';
import { pageQuerySchema } from '../common/paging';
import { say } from '../texts/translator';
import { EVENT_CATEGORIES } from './kinds';
import { ratingSchema } from './reviews';

export const eventsQuerySchema = pageQuerySchema.extend({
  date: z.iso
    .date()
    .regex(/^2/, { error: () => say('faults:farDate') })
    .optional(),
  category: z.enum(EVENT_CATEGORIES).optional(),
});
export type EventsQuery = z.infer<typeof eventsQuerySchema>;

const eventSessionSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  startsAt: momentSchema,
  endsAt: momentSchema.nullable(),
  price: z.number().nullable(),
  ticketUrl: z.string().nullable(),
});
export type EventSession = z.input<typeof eventSessionSchema>;

/** An event with its sessions on one day. `venue` is null once the directory no longer lists it. */
export const eventListingSchema = ratingSchema.extend({
  id: z.string(),
  title: z.string(),
  category: z.enum(EVENT_CATEGORIES),
  posterUrl: z.string().nullable(),
  venueId: z.string(),
  venue: z.object({ id: z.string(), name: z.string(), address: z.string() }).nullable(),
  sessions: z.array(eventSessionSchema),
});
export type EventListing = z.input<typeof eventListingSchema>;

/** An event with its sessions from today on. */
export const cityEventSchema = eventListingSchema.extend({
  description: z.string(),
  commentCount: z.number(),
});
export type CityEvent = z.input<typeof cityEventSchema>;
