import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { palette, radius, space } from '@/theme';

import { Heading } from './AppText';
import { Tappable } from './Tappable';

type Props = {
  children: ReactNode;
  title?: string;
  /** The tight padding of a list card with an inset photo. */
  inset?: boolean;
  /** Makes the whole card a link. It must then hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, title, inset, onPress, style }: Props) {
  const cardStyle = [look.card, inset && look.inset, style];
  const content = (
    <>
      {title && <Heading>{title}</Heading>}
      {children}
    </>
  );
  return onPress ? (
    <Tappable role="link" onPress={onPress} style={cardStyle}>
      {content}
    </Tappable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const look = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.gutter,
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  inset: { padding: space.sm, borderRadius: radius.listCard },
});
