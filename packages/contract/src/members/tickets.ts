import { z } from 'zod';
import { blankable, textField } from '../common/fields';
import { momentSchema } from '../common/moment';

const sessionSummarySchema = z.object({
  sessionId: z.string(),
  eventId: z.string(),
  eventTitle: z.string(),
  venueName: z.string().nullable(),
  venueAddress: z.string().nullable(),
  startsAt: momentSchema,
  price: z.number().nullable(),
});
export type SessionSummary = z.input<typeof sessionSummarySchema>;

export const sessionOfferSchema = sessionSummarySchema.extend({ isOnSale: z.boolean() });

export const ticketOrderSchema = z.strictObject({ sessionId: textField({ min: 1, max: 200 }) });

export const ticketSchema = sessionSummarySchema.extend({
  id: z.string(),
  userId: z.string(),
  orderRef: z.string(),
  status: z.enum(['pending', 'paid', 'failed']),
  seats: z.string().nullable(),
  createdAt: momentSchema,
  checkoutUrl: z.string(),
  /** True for the first ten minutes of a pending order, during which the app keeps asking. */
  isAwaited: z.boolean(),
});
export type Ticket = z.input<typeof ticketSchema>;

export const cinemaCallbackSchema = z.object({
  type: z.enum(['order.paid', 'order.failed']),
  data: z.object({ orderRef: textField({ min: 1, max: 100 }), seats: blankable(textField({ max: 200 })) }),
});
export type CinemaCallback = z.infer<typeof cinemaCallbackSchema>;
