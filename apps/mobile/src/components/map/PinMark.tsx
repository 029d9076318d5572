import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function PinMark({ count, isChosen }: { count: number; isChosen: boolean }) {
  const isCluster = count > 1;
  return (
    <View style={[look.mark, (isCluster || isChosen) && look.dark]}>
      {isCluster ? (
        <AppText variant="label" ink="onDark" maxFontSizeMultiplier={1.2}>
          {count}
        </AppText>
      ) : (
        <Icon name="location" size={16} ink={isChosen ? 'accent' : 'text'} />
      )}
    </View>
  );
}

const look = StyleSheet.create({
  mark: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.text,
    backgroundColor: palette.accent,
  },
  dark: { borderColor: palette.card, backgroundColor: palette.text },
});
