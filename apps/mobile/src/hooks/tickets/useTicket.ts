import { SECOND } from '@city-guide/contract/common/durations';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { store } from '@/lib/store';
import { keptValue, useKept } from '@/lib/store/kept-value';
import { ticketsApi } from '@/lib/tickets/tickets.service';

import { useFreshness } from '../useFreshness';
import { useSignedIn } from '../useSignedIn';

const POLL_MS = 3 * SECOND;

const watchedTicket = keptValue('member', 'watched-ticket');

/** A ticket, asked for again and again during the ten minutes that the server says it is awaited. */
export function useTicket(id: string | undefined) {
  const target = useSignedIn() && id ? id : skipToken;
  const known = ticketsApi.endpoints.ticket.useQueryState(target);
  const isPolled = known.currentData?.isAwaited && !known.error;
  const query = ticketsApi.useTicketQuery(target, {
    pollingInterval: isPolled ? POLL_MS : 0,
    refetchOnMountOrArgChange: true,
  });
  useFreshness(query, { visible: true });
  return query;
}

export const watchTicket = watchedTicket.set;

/** Follows the latest order on every screen and after a restart, and saves its outcome for reading offline. */
export function useTicketWatch() {
  const { currentData: ticket, isFetching } = useTicket(useKept(watchedTicket));
  const isOver = ticket?.isAwaited === false && !isFetching;
  useEffect(() => {
    if (!isOver) return;
    watchedTicket.set(undefined);
    void store.dispatch(
      ticketsApi.endpoints.ownTickets.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  }, [isOver]);
}
