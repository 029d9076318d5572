import { createContext, useCallback, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radius, space } from '@/theme';

import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';

type Props = {
  children: ReactNode;
  /** Pinned under the content, and above the keyboard. Laid out as a row. */
  footer?: ReactNode;
  /** `field` for a form. */
  gap?: keyof typeof space;
  onRefresh?: () => unknown;
};

/** Scrolls a part of the content to the top of the screen, and then calls `onShown`. */
export const ScrollToPart = createContext<((part: View, onShown: () => void) => void) | null>(null);

/** The scrolling content of a screen. It keeps the focused field clear of the keyboard and the footer. */
export function ScrollBody({ children, footer, gap = 'md', onRefresh }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);

  const scrollToPart = useCallback((part: View, onShown: () => void) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) => {
      scroller.current?.scrollTo({ y: Math.max(0, top - space.sheet), animated: false });
      onShown();
    });
  }, []);

  async function refresh() {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + space.sheet}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
        style={look.scroller}
      >
        <View
          ref={content}
          collapsable={false}
          style={[look.content, { gap: space[gap], paddingBottom: space.sheet + (footer ? 0 : bottom) }]}
        >
          <ScrollToPart value={scrollToPart}>{children}</ScrollToPart>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[look.footer, { paddingBottom: space.gutter + bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const look = StyleSheet.create({
  scroller: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
});
