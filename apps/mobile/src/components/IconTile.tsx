import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }) {
  return (
    <View style={[look.tile, { width: size, height: size, borderRadius: Math.max(radius.pill, size / 3) }]}>
      <Icon name={name} size={size / 2} ink="link" />
    </View>
  );
}

const look = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.well },
});
