import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/theme';

export const SHELF_CARD_WIDTH = 208;

/** Cards in a row that snaps, and scrolls from edge to edge of the screen. */
export function Shelf({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={SHELF_CARD_WIDTH + space.md}
      decelerationRate="fast"
      style={look.shelf}
      contentContainerStyle={look.cards}
    >
      {children}
    </ScrollView>
  );
}

const look = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -space.gutter },
  cards: { gap: space.md, paddingHorizontal: space.gutter },
});
