import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, radius, space } from '@/theme';

import { ActionButton } from './ActionButton';

/** The main action of a tab, floating over its list. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <ActionButton icon="add" label={label} onPress={onPress} style={look.floating} />;
}

const look = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    gap: space.xs,
    paddingLeft: space.gutter,
    borderRadius: radius.round,
    boxShadow: FLOATING_SHADOW,
  },
});
