import { z } from 'zod';
import { blankable, textField } from '../common/fields';
import { momentSchema } from '../common/moment';
import { MAX_ID_LENGTH, pageQuerySchema } from '../common/paging';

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

const id = textField({ min: 1, max: MAX_ID_LENGTH });

export const ticketOrderSchema = z.strictObject({
  sessionId: id,
  ticketId: id
    .optional()
    .describe('The order that this one repeats. If it has been paid meanwhile, it is the answer.'),
});
export type TicketOrder = z.infer<typeof ticketOrderSchema>;

export const ownTicketsQuerySchema = pageQuerySchema.extend({
  sessionId: id.optional(),
  order: z
    .enum(['latest', 'paid-first'])
    .optional()
    .describe('`paid-first` lists coming sessions before past ones, and in each the paid first'),
});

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
  /** The same for a failed order too, which the buyer may still pay on the cinema's page. */
  isWatched: z.boolean(),
  /** When the session was to start, if the feed has moved it since the order. */
  movedFrom: momentSchema.nullable(),
  /** The feed dropped the session before it started. */
  isCancelled: z.boolean(),
});
export type Ticket = z.input<typeof ticketSchema>;

export const cinemaCallbackSchema = z.object({
  type: z.enum(['order.paid', 'order.failed']),
  data: z.object({ orderRef: textField({ min: 1, max: 100 }), seats: blankable(textField({ max: 200 })) }),
});
export type CinemaCallback = z.infer<typeof cinemaCallbackSchema>;
