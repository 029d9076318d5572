import { SECOND } from '@city-guide/contract/common/durations';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { isRefusal } from '@/lib/failure';
import { store } from '@/lib/store';
import { keptValue, useKept } from '@/lib/store/kept-value';
import { saveOwnTickets, ticketsApi } from '@/lib/tickets/tickets.service';

import { useFreshness } from '../useFreshness';
import { useOnReturn } from '../useOnReturn';
import { useSignedIn } from '../useSignedIn';

const POLL_MS = 3 * SECOND;

const watchedTicket = keptValue('member', 'watched-ticket');

/**
 * A ticket, asked for again and again during its first ten minutes, and on each return to the app until it is paid.
 * `isChecking` marks a saved copy that the server has yet to confirm.
 */
export function useTicket(id: string | undefined) {
  const target = useSignedIn() && id ? id : skipToken;
  const known = ticketsApi.endpoints.ticket.useQueryState(target);
  const isPolled = known.currentData?.isWatched && !known.error;
  const query = ticketsApi.useTicketQuery(target, {
    pollingInterval: isPolled ? POLL_MS : 0,
    refetchOnMountOrArgChange: true,
  });
  useFreshness(query, { visible: true });
  const isUnpaid = query.currentData !== undefined && query.currentData.status !== 'paid';
  useOnReturn(query.refetch, isUnpaid);
  const [openedAt] = useState(Date.now);
  return { ...query, isChecking: !query.error && (query.fulfilledTimeStamp ?? 0) < openedAt };
}

export const watchTicket = watchedTicket.set;

/** Follows the latest order on every screen and after a restart, and saves its outcome for reading offline. */
export function useTicketWatch() {
  const { currentData: ticket, isFetching, error } = useTicket(useKept(watchedTicket));
  const isOver = (ticket?.isWatched === false || isRefusal(error)) && !isFetching;
  useEffect(() => {
    if (!isOver) return;
    watchedTicket.set(undefined);
    void store.dispatch(saveOwnTickets());
  }, [isOver]);
}
