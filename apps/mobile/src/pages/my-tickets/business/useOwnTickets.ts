import { useSignedIn } from '@/hooks/useSignedIn';
import { ticketsApi } from '@/lib/tickets/tickets.service';

export const useOwnTickets = () =>
  ticketsApi.useOwnTicketsInfiniteQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
