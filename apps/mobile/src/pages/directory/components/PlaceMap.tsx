import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/Callout';
import { PinMap } from '@/components/map/PinMap';
import { palette, radius, space } from '@/theme';

import { usePlaceMap, type PlaceMapInput } from '../business/usePlaceMap';

export function PlaceMap(input: PlaceMapInput) {
  const { t } = useTranslation('directory');
  const { isEmpty, ...map } = usePlaceMap(input);
  return (
    <View style={look.frame}>
      <PinMap {...map} />
      <View style={look.note}>{isEmpty && <Callout tone="dark" message={t('pins.none')} />}</View>
    </View>
  );
}

const look = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: space.gutter,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.listCard,
    borderWidth: 1,
    borderColor: palette.border,
  },
  note: { position: 'absolute', top: space.md, alignSelf: 'center', pointerEvents: 'none' },
});
