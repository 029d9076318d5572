import { useSignedIn } from '@/hooks/useMember';
import { ticketsApi } from '@/pages/tickets';

export const useOwnTickets = () =>
  ticketsApi.useOwnTicketsInfiniteQuery(undefined, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
