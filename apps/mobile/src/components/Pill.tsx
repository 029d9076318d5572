import { createContext, use, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { COLUMN_WIDTH, palette, radius, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

/** Lets a pill that starts out chosen, as after a link, bring itself into view. */
const RevealContext = createContext<((pill: LayoutRectangle) => void) | null>(null);

type Props = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: string;
  icon?: IconName;
  /** Read aloud where the icon carries meaning. */
  spoken?: string;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
};

export function Pill({ label, onPress, selected = false, count, icon, spoken, role = 'radio' }: Props) {
  const reveal = use(RevealContext);
  const ink = selected ? 'text' : 'muted';
  return (
    <Tappable
      onLayout={selected ? (event) => reveal?.(event.nativeEvent.layout) : undefined}
      role={role}
      aria-label={spoken}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={look.target}
    >
      <View style={[look.pill, selected && look.selected]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <AppText variant="label" ink={ink} style={look.label}>
          {label}
          {count !== undefined && <AppText variant="meta" ink={ink}>{` ${count}`}</AppText>}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Pills or chips in a row that scrolls from edge to edge of the screen, or wraps inside a form. */
export function PillRow({ children, wrap, label }: { children: ReactNode; wrap?: boolean; label?: string }) {
  const scroller = useRef<ScrollView>(null);
  const visibleWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);

  function reveal({ x, width }: LayoutRectangle) {
    if (x + width > visibleWidth)
      scroller.current?.scrollTo({ x: x - (visibleWidth - width) / 2, animated: false });
  }

  if (wrap)
    return (
      <View role="group" aria-label={label} style={look.wrapping}>
        {children}
      </View>
    );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={look.scroller}
      contentContainerStyle={look.scrolled}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

const look = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 3, flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  scrolled: { gap: space.sm, paddingHorizontal: space.gutter, alignItems: 'center' },
});
