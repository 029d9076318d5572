import type { PlacePin } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { PinMark } from './PinMark';

const NAME_WIDTH = 84;

type Props = {
  pin: PlacePin;
  x: number;
  y: number;
  named: boolean;
  isChosen: boolean;
  onPress?: (pin: PlacePin) => void;
};

export function DrawnPin({ pin, x, y, named, isChosen, onPress }: Props) {
  const { t } = useTranslation('directory');
  const position = [look.pin, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }];
  const content = (
    <>
      <PinMark count={pin.count} isChosen={isChosen} />
      {named && pin.name !== null && (
        <AppText variant="badge" centered numberOfLines={2} maxFontSizeMultiplier={1.2} style={look.name}>
          {pin.name}
        </AppText>
      )}
    </>
  );
  if (!onPress) return <View style={position}>{content}</View>;
  return (
    <Tappable
      aria-label={pin.name ?? t('pins.cluster', { count: pin.count })}
      onPress={() => onPress(pin)}
      style={position}
    >
      {content}
    </Tappable>
  );
}

const look = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    position: 'absolute',
    top: TOUCH_TARGET - 4,
    width: NAME_WIDTH,
    maxWidth: NAME_WIDTH,
    pointerEvents: 'none',
  },
});
