import type { Page } from '@city-guide/contract/common/paging';
import type { SessionOffer, Ticket } from '@city-guide/contract/members/tickets';

import { backend, cursorPaging } from '../api/backend';

export const ticketsApi = backend.enhanceEndpoints({ addTagTypes: ['Ticket'] }).injectEndpoints({
  endpoints: (build) => ({
    sessionOffer: build.query<SessionOffer, string>({ query: (id) => `/sessions/${encodeURIComponent(id)}` }),
    openTicketOrder: build.mutation<Ticket, string>({
      query: (sessionId) => ({ url: '/tickets', method: 'POST', data: { sessionId } }),
      invalidatesTags: (ticket) => (ticket ? [{ type: 'Ticket', id: ticket.id }] : []),
    }),
    ticket: build.query<Ticket, string>({
      query: (id) => `/tickets/${encodeURIComponent(id)}`,
      providesTags: (_, __, id) => [{ type: 'Ticket', id }],
    }),
    ownTickets: build.infiniteQuery<Page<Ticket>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/me/tickets', params: { cursor: pageParam } }),
    }),
  }),
});
