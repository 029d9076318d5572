import type { Ticket } from '@city-guide/contract/members/tickets';

import { TicketCard } from '@/components/tickets/TicketCard';
import { useTicket } from '@/hooks/tickets/useTicket';

export function OwnTicket({ ticket }: { ticket: Ticket }) {
  const query = useTicket(ticket.status === 'pending' ? ticket.id : undefined);
  return <TicketCard ticket={ticket} query={query} />;
}
