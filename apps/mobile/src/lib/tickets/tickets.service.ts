import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';

export const ticketsApi = defineEndpoints(({ read, list }) => ({
  ticket: read((id: string) => call('GET /tickets/:id', { id }), {
    providesTags: (_, __, id) => [{ type: 'Ticket', id }],
  }),
  ownTickets: list(() => call('GET /me/tickets')),
}));
