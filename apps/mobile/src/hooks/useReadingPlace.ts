import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps the row being read where it is when a refresh adds or removes rows above it. At the top, new rows
 * come into view. FlashList's own anchoring holds the top too, and misses a row that has moved far.
 */
export function useReadingPlace<Item extends { id: string | number }>(
  rows: Item[],
  loadMore?: () => unknown,
) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<{ rows: Item[]; index: number; viewOffset: number }>(undefined);

  function notePlace() {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const rowTop = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    const viewOffset = list.current.getAbsoluteLastScrollOffset() - rowTop;
    place.current = index > 0 ? { rows, index, viewOffset } : undefined;
  }

  const returnToPlace = useEffectEvent((now: Item[]) => {
    const before = place.current;
    if (!before) return;
    const index = now.findIndex(({ id }) => id === before.rows[before.index]?.id);
    // New rows have pushed it off the loaded pages if they end with a row that was above it.
    if (index < 0 && before.rows.slice(0, before.index).some(({ id }) => id === now.at(-1)?.id)) loadMore?.();
    if (index < 0 || index === before.index) return;
    place.current = { ...before, rows: now, index };
    void list.current?.scrollToIndex({ index, viewOffset: before.viewOffset, animated: false });
  });
  useEffect(() => returnToPlace(rows), [rows]);

  return { list, notePlace };
}
