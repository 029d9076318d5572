import { router, useLocalSearchParams } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { useTicket, watchTicket } from '@/hooks/tickets/useTicket';
import { toFailure } from '@/lib/failure';
import { asMember } from '@/lib/member/as-member';
import { showFailure } from '@/lib/toast';

import { useOpenTicketOrderMutation, useSessionOfferQuery } from '../services/checkout.service';

/** The order's id is kept in the address, so that a reload returns to its status. */
export function useCheckout() {
  const { sessionId, ticketId } = useLocalSearchParams<{ sessionId: string; ticketId?: string }>();
  const offer = useSessionOfferQuery(sessionId, { refetchOnMountOrArgChange: true });
  const [openOrder, order] = useOpenTicketOrderMutation();
  const followed = useTicket(ticketId ?? order.data?.id);
  const ticket = followed.currentData ?? order.data;

  async function buy() {
    // A browser lets a page open a window only just after a tap, so an order that is open already asks nothing.
    const opened = ticket?.isAwaited ? ticket : (await openOrder(sessionId)).data;
    if (!opened) return;
    router.setParams({ ticketId: opened.id });
    watchTicket(opened.id);
    await openBrowserAsync(opened.checkoutUrl).catch(showFailure);
  }

  return {
    offer,
    ticket,
    followed,
    buy: () => asMember(buy),
    isOpening: order.isLoading,
    refusal: order.error && toFailure(order.error).message,
  };
}
