import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

/** A progress bar. `share` runs from 0 to 1. */
export function Meter({ share, label }: { share: number; label: string }) {
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={look.track}
    >
      <View style={[look.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const look = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, backgroundColor: palette.border },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: palette.accent },
});
