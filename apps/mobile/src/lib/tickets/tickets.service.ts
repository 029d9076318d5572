import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';

export const ticketsApi = defineEndpoints(({ read, list }) => ({
  ticket: read((id: string) => call('GET /tickets/:id', { id }), {
    providesTags: (_, __, id) => [{ type: 'Ticket', id }],
  }),
  ownTickets: list(() => call('GET /me/tickets', { query: { order: 'paid-first' } })),
}));

/** Fetches the list even while no screen shows it, so that it is right offline. */
export const saveOwnTickets = () =>
  ticketsApi.endpoints.ownTickets.initiate(undefined, { subscribe: false, forceRefetch: true });
