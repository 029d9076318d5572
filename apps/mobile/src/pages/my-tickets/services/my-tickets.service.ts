import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useRemoveTicketMutation } = defineEndpoints(({ write }) => ({
  removeTicket: write((id: string) => call('DELETE /tickets/:id', { id })),
}));
