import type { TicketOrder } from '@city-guide/contract/members/tickets';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useSessionOfferQuery, useSessionTicketsQuery, useOpenTicketOrderMutation } = defineEndpoints(
  ({ read, write }) => ({
    sessionOffer: read((id: string) => call('GET /sessions/:id', { id })),
    sessionTickets: read((sessionId: string) =>
      call('GET /me/tickets', { query: { sessionId, order: 'paid-first' } }),
    ),
    openTicketOrder: write((body: TicketOrder) => call('POST /tickets', { body }), {
      invalidatesTags: (ticket) => (ticket ? [{ type: 'Ticket', id: ticket.id }] : []),
    }),
  }),
);
