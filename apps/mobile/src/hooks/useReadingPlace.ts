import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import type { QueryResult } from './useFreshness';

type Row = { id: string | number };
type Place<Item> = { source: string; rows: Item[]; index: number; viewOffset: number };

/** Ends the search for a row that has left the list with all that followed it. */
const MOST_NEW_ROWS = 500;

/** Where the row being read is now or, if it has gone, the rows that followed it. Otherwise -1. */
function findAgain({ rows, index }: Place<Row>, now: Row[]) {
  const own = now.findIndex(({ id }) => id === rows[index]?.id);
  if (own >= 0) return own;
  const below = new Set<unknown>(rows.slice(index + 1).map(({ id }) => id));
  // One of them alone may have moved up, as a renewed ad does.
  return now.findIndex(({ id }, at) => below.has(id) && below.has(now[at + 1]?.id));
}

/**
 * Keeps the row being read where it is when a refresh adds or removes rows above it. If new rows push it off the
 * loaded pages, the earlier rows stay on screen until further pages have reached it. At the top, new rows come
 * into view. FlashList's own anchoring holds the top too, and misses a row that has moved far.
 */
export function useReadingPlace<Item extends Row>(
  query: QueryResult<unknown>,
  latest: Item[],
  loadMore?: () => unknown,
) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<Place<Item>>(undefined);
  const [held, setHeld] = useState<Item[]>();
  const rows = held ?? latest;
  const source = JSON.stringify([query.endpointName, query.originalArgs]);

  function notePlace() {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const rowTop = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    const viewOffset = list.current.getAbsoluteLastScrollOffset() - rowTop;
    place.current = index > 0 ? { source, rows, index, viewOffset } : undefined;
  }

  const returnToPlace = useEffectEvent(() => {
    const before = place.current?.source === source ? place.current : undefined;
    const index = before ? findAgain(before, latest) : -1;
    if (before && index < 0 && query.hasNextPage && latest.length < before.rows.length + MOST_NEW_ROWS) {
      setHeld(before.rows);
      loadMore?.();
    } else if (held) {
      // The list can scroll to a row only once it has it.
      setHeld(undefined);
    } else {
      place.current = before && index >= 0 ? { ...before, rows: latest, index } : undefined;
      if (place.current && index !== before?.index)
        void list.current?.scrollToIndex({ index, viewOffset: place.current.viewOffset, animated: false });
    }
  });
  useLayoutEffect(() => returnToPlace(), [latest, held]);

  return { list, rows, notePlace };
}
