import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/**
 * Keeps the row being read where it is when a refresh adds or removes rows above it. At the top, new rows
 * come into view. FlashList's own anchoring holds the top too, and misses a row that has moved far.
 */
export function useReadingPlace<Item extends { id: string | number }>(rows: Item[]) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<{ id?: Item['id']; index: number; viewOffset: number }>(undefined);

  function notePlace() {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const rowTop = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
    const viewOffset = list.current.getAbsoluteLastScrollOffset() - rowTop;
    place.current = index > 0 ? { id: rows[index]?.id, index, viewOffset } : undefined;
  }

  useEffect(() => {
    const before = place.current;
    const index = rows.findIndex(({ id }) => id === before?.id);
    if (!before || index < 0 || index === before.index) return;
    place.current = { ...before, index };
    void list.current?.scrollToIndex({ index, viewOffset: before.viewOffset, animated: false });
  }, [rows]);

  return { list, notePlace };
}
