import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useSessionOfferQuery, useOpenTicketOrderMutation } = defineEndpoints(({ read, write }) => ({
  sessionOffer: read((id: string) => call('GET /sessions/:id', { id })),
  openTicketOrder: write((sessionId: string) => call('POST /tickets', { body: { sessionId } }), {
    invalidatesTags: (ticket) => (ticket ? [{ type: 'Ticket', id: ticket.id }] : []),
  }),
}));
