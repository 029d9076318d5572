import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOATING_SHADOW, palette, radius } from '@/theme';

const SIZE = 20;

/** The phone's own position. With `at`, it places itself at that point of its parent. */
export function HereMark({ at }: { at?: { x: number; y: number } }) {
  const { t } = useTranslation('directory');
  return (
    <View
      accessible
      role="img"
      aria-label={t('pins.here')}
      style={[look.dot, at && { position: 'absolute', left: at.x - SIZE / 2, top: at.y - SIZE / 2 }]}
    />
  );
}

const look = StyleSheet.create({
  dot: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.position,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
