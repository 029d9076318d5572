import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useTurnEnd } from '@/hooks/useTurnEnd';
import { palette, space } from '@/theme';

export const TABS = [
  { route: 'index', text: 'home', icon: 'home-outline' },
  { route: 'events', text: 'events', icon: 'calendar-outline' },
  { route: 'directory', text: 'directory', icon: 'map-outline' },
  { route: 'classifieds', text: 'classifieds', icon: 'pricetags-outline' },
  { route: 'more', text: 'more', icon: 'menu-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const [isCrowded, setCrowded] = useState(false);
  // The tabs start afresh, without the searches that they hold.
  useTurnEnd(() =>
    navigation.reset({ index: state.index, routes: state.routes.map(({ name }) => ({ name })) }),
  );
  return (
    <View role="tablist" style={[look.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, text, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const ink = selected ? 'link' : 'muted';
        const params = state.routes.find(({ name }) => name === route)?.params;
        return (
          <Tappable
            key={route}
            role="tab"
            aria-selected={selected}
            aria-label={t(`tabs.${text}`)}
            onLayout={({ nativeEvent: { layout } }) => layout.y > layout.height / 2 && setCrowded(true)}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${text}`)}
            onPress={() => navigation.navigate(route, params)}
            style={look.tab}
          >
            {selected && <View style={look.marker} />}
            <Icon name={icon} size={22} ink={ink} />
            {(selected || !isCrowded) && (
              <AppText
                variant="badge"
                ink={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                style={look.label}
              >
                {t(`tabs.${text}`)}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const look = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // A phone shrinks a large label to fit. A browser cannot, so there a tab is never narrower than its label,
  // and once that pushes one into a second row, only the chosen tab keeps its label.
  tab: { flex: 1, minWidth: 'auto', alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.sm },
  marker: {
    position: 'absolute',
    top: -1,
    left: space.sm,
    right: space.sm,
    height: 2,
    backgroundColor: palette.link,
  },
  label: { fontSize: 11, paddingHorizontal: space.xs },
});
