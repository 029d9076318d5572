import type { Ticket } from '@city-guide/contract/members/tickets';
import { router } from 'expo-router';

import { useTicket } from '@/hooks/tickets/useTicket';
import { useCityClock } from '@/hooks/useCityClock';
import { useAppDispatch } from '@/lib/store';
import { saveOwnTickets } from '@/lib/tickets/tickets.service';

import { useRemoveTicketMutation } from '../services/my-tickets.service';

export function useOwnTicket({ id, sessionId, status, startsAt, isCancelled }: Ticket) {
  const dispatch = useAppDispatch();
  const { now } = useCityClock();
  const [remove] = useRemoveTicketMutation();
  return {
    query: useTicket(status === 'paid' ? undefined : id),
    canBePaid: !isCancelled && new Date(startsAt) > now,
    open: () => router.push({ pathname: '/checkout/[sessionId]', params: { sessionId, ticketId: id } }),
    // A refusal means that it has been paid meanwhile, so the list has changed either way.
    remove: () =>
      remove(id)
        .unwrap()
        .finally(() => dispatch(saveOwnTickets())),
  };
}
