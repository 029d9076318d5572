import { pageOf } from '../common/paging';
import {
  ownTicketsQuerySchema,
  sessionOfferSchema,
  ticketOrderSchema,
  ticketSchema,
} from '../members/tickets';
import type { Routes } from './route';

export const ticketRoutes = {
  'GET /sessions/:id': { summary: 'A session, as the checkout shows it', reply: sessionOfferSchema },
  'POST /tickets': { summary: 'Open an order', body: ticketOrderSchema, reply: ticketSchema, creates: true },
  'GET /tickets/:id': { summary: 'An order, with its status', reply: ticketSchema },
  'DELETE /tickets/:id': { summary: 'Remove an unpaid order. It returns if it is paid after all.' },
  'GET /me/tickets': {
    summary: "The member's tickets",
    query: ownTicketsQuerySchema,
    reply: pageOf(ticketSchema),
  },
  'POST /cinema/callback': {
    summary: 'For the cinema: an order was paid or failed. Signed as Standard Webhooks.',
  },
} satisfies Routes;
