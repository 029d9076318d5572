import type { GeoPoint } from '@city-guide/contract/guide/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/theme';

import { IconButton } from '../IconButton';
import { Column } from '../Stacks';
import { clamp, lonScaleAt, pinKey, zoomed, type PinMapProps } from './area';
import { DrawnPin } from './DrawnPin';
import { HereMark } from './HereMark';
import { useDrag } from './useDrag';

const GRID_STEP = 40;
/** Names would run into each other among more pins than this. */
const MOST_NAMED_PINS = 10;

const gridLines = (length: number) =>
  Array.from({ length: Math.ceil(length / GRID_STEP) }, (_, n) => (n + 0.5) * GRID_STEP);

/** Pins drawn by position on a plain ground, where no map service is at hand. */
export function DrawnMap({ area, pins, here, chosenId, controls }: PinMapProps) {
  const { t } = useTranslation('directory');
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const perLat = Math.min(height / area.height, width / (area.width * lonScaleAt(area.lat)));
  const perLon = perLat * lonScaleAt(area.lat);
  const { offset, handlers } = useDrag(({ x, y }) =>
    controls?.onMove({
      ...area,
      lat: clamp(area.lat + y / perLat, -85, 85),
      lon: clamp(area.lon - x / perLon, -180, 180),
    }),
  );
  const pointOf = ({ lat, lon }: GeoPoint) => ({
    x: width / 2 + (lon - area.lon) * perLon + offset.x,
    y: height / 2 - (lat - area.lat) * perLat + offset.y,
  });

  return (
    <View
      style={[look.ground, controls && look.draggable]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      {...(controls && handlers)}
    >
      {gridLines(width).map((left) => (
        <View key={left} style={[look.line, { left, height }]} />
      ))}
      {gridLines(height).map((top) => (
        <View key={top} style={[look.line, { top, width }]} />
      ))}
      {width > 0 &&
        pins.map((pin) => (
          <DrawnPin
            key={pinKey(pin)}
            pin={pin}
            {...pointOf(pin)}
            isChosen={pin.id === chosenId}
            named={pins.length <= MOST_NAMED_PINS}
            onPress={controls?.onPinPress}
          />
        ))}
      {width > 0 && here && <HereMark at={pointOf(here)} />}
      {controls && (
        <Column gap="sm" style={look.zoom}>
          <IconButton icon="add" label={t('pins.zoomIn')} onPress={() => controls.onMove(zoomed(area, 2))} />
          <IconButton
            icon="remove"
            label={t('pins.zoomOut')}
            onPress={() => controls.onMove(zoomed(area, 0.5))}
          />
        </Column>
      )}
    </View>
  );
}

const look = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: palette.accentWash },
  line: { position: 'absolute', width: 2, height: 2, backgroundColor: palette.card, pointerEvents: 'none' },
  draggable: { userSelect: 'none' },
  zoom: { position: 'absolute', right: space.md, bottom: space.md },
});
