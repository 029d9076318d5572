import type { FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { useAppSelector } from '@/lib/store';

import type { QueryResult } from './useFreshness';

type Row = { id: string | number };

/** A list's rows as one read gave them. */
type Reading<Item> = { source: string; rows: Item[]; readAt: number };

/** The first row in view, how far it is scrolled, and how many rows are in view. */
type Place<Item> = { reading: Reading<Item>; index: number; viewOffset: number; inView: number };

/** Ends the search for a row that has left the list with all that followed it. */
const MOST_NEW_ROWS = 500;

const idsOf = (rows: Row[]) => new Set<unknown>(rows.map(({ id }) => id));

/** Where the row being read is now or, if it has gone, the rows that followed it. Otherwise -1. */
function findAgain({ reading: { rows }, index }: Place<Row>, now: Row[]) {
  const own = now.findIndex(({ id }) => id === rows[index]?.id);
  if (own >= 0) return own;
  const below = idsOf(rows.slice(index + 1));
  // One of them alone may have moved up, as a renewed ad does.
  return now.findIndex(({ id }, at) => below.has(id) && below.has(now[at + 1]?.id));
}

/** Whether new rows have pushed the place off the loaded pages, or too near their end to fill the screen. */
function liesFurtherOn(place: Place<Row>, now: Row[]) {
  if (now.length === 0 || now.length >= place.reading.rows.length + MOST_NEW_ROWS) return false;
  const index = findAgain(place, now);
  return index < 0 || (index > place.index && index + place.inView >= now.length);
}

/** Where to read on: at the same place or, if nothing of it is left, after the rows that came before it. */
function indexToResume(place: Place<Row>, now: Row[]) {
  const index = findAgain(place, now);
  if (index >= 0) return index;
  const above = idsOf(place.reading.rows.slice(0, place.index));
  return Math.min(now.findLastIndex(({ id }) => above.has(id)) + 1, now.length - 1);
}

/**
 * Keeps the row being read where it is when a refresh adds or removes rows above it. If new rows push it off the
 * loaded pages, the earlier rows stay on screen until further pages have reached it. At the top, new rows come
 * into view. FlashList's own anchoring holds the top too, and misses a row that has moved far.
 */
export function useReadingPlace<Item extends Row>(
  query: QueryResult<unknown>,
  latest: Item[],
  loadMore: () => unknown,
) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<Place<Item>>(undefined);
  const [held, setHeld] = useState<Reading<Item>>();
  const withdrawnAt = useAppSelector((state) => state.withdrawnAt);
  const source = JSON.stringify([query.endpointName, query.originalArgs]);
  const reading = held ?? { source, rows: latest, readAt: query.fulfilledTimeStamp ?? 0 };

  function notePlace() {
    if (!list.current) return;
    const { startIndex: index, endIndex } = list.current.computeVisibleIndices();
    const rowTop = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    const viewOffset = list.current.getAbsoluteLastScrollOffset() - rowTop;
    place.current = index > 0 ? { reading, index, viewOffset, inView: endIndex - index + 1 } : undefined;
  }

  const returnToPlace = useEffectEvent(() => {
    const before = place.current?.reading.source === source ? place.current : undefined;
    if (before && before.reading.readAt > withdrawnAt && query.hasNextPage && liesFurtherOn(before, latest)) {
      setHeld(before.reading);
      loadMore();
    } else if (held) {
      // The list can scroll to a row only once it has it.
      setHeld(undefined);
    } else {
      const index = before ? indexToResume(before, latest) : -1;
      place.current = before && index >= 0 ? { ...before, reading, index } : undefined;
      if (place.current && index !== before?.index)
        void list.current?.scrollToIndex({ index, viewOffset: place.current.viewOffset, animated: false });
    }
  });
  useLayoutEffect(() => returnToPlace(), [latest, held, withdrawnAt]);

  return { list, rows: reading.rows, notePlace };
}
