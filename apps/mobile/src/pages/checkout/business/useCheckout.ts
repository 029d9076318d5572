import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { useShownData } from '@/components/Loadable';
import { useTicket, watchTicket } from '@/hooks/tickets/useTicket';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSignedIn } from '@/hooks/useSignedIn';
import { toFailure } from '@/lib/failure';
import { asMember } from '@/lib/member/as-member';
import { useAppDispatch } from '@/lib/store';
import { ticketsApi } from '@/lib/tickets/tickets.service';
import { showFailure } from '@/lib/toast';

import {
  useOpenTicketOrderMutation,
  useSessionOfferQuery,
  useSessionTicketsQuery,
} from '../services/checkout.service';

const AFRESH = { refetchOnMountOrArgChange: true };

/** The order's id is kept in the address, so that a reload returns to its status. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const { sessionId, ticketId } = useRouteParams<{ sessionId: string; ticketId?: string }>();
  const offer = useSessionOfferQuery(sessionId, AFRESH);
  const session = useShownData(offer);
  const earlier = useSessionTicketsQuery(sessionId, { ...AFRESH, skip: !useSignedIn() });
  const [openOrder, order] = useOpenTicketOrderMutation();
  const followed = useTicket(ticketId ?? order.data?.id);
  const ticket = followed.currentData ?? order.data;

  async function buy() {
    // A browser lets a page open a window only just after a tap, so an order that is being polled asks nothing.
    const isPolled = ticket?.isAwaited && !followed.isChecking && !followed.error;
    const opened = isPolled
      ? ticket
      : (await openOrder({ sessionId, ticketId: ticket?.id ?? ticketId })).data;
    if (!opened) return void offer.refetch();
    if (opened.status === 'paid') return;
    router.setParams({ ticketId: opened.id });
    watchTicket(opened.id);
    await openBrowserAsync(opened.checkoutUrl).catch(showFailure);
    // On iOS the browser is a sheet inside the app, and this is the only sign that it has closed.
    dispatch(ticketsApi.util.invalidateTags([{ type: 'Ticket', id: opened.id }]));
  }

  return {
    offer,
    session,
    ticket,
    followed,
    paidCount: earlier.currentData?.items.filter(({ status }) => status === 'paid').length ?? 0,
    buy: () => asMember(buy),
    isBusy: order.isLoading || earlier.isFetching,
    refusal: order.error && toFailure(order.error).message,
  };
}
