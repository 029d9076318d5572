import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { palette } from '@/theme';

import { Picture } from '../Picture';
import { ZOOM_STEP, type ZoomableProps } from './zoom';

const MOST_ZOOM = 5;

/** Pinch or double-tap to zoom, then drag to look around. */
export function Zoomable({ url, label, zoomed, onZoomChange }: ZoomableProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (zoomed && scale.get() > 1) return;
    scale.set(withTiming(zoomed ? ZOOM_STEP : 1));
    shift.set(withTiming({ x: 0, y: 0 }));
  }, [zoomed, scale, shift]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      const spare = (scale.get() - 1) / 2;
      shift.set({
        x: clamp(shift.get().x + changeX, -spare * width, spare * width),
        y: clamp(shift.get().y + changeY, -spare * height, spare * height),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onZoomChange, !zoomed));

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get().x }, { translateY: shift.get().y }, { scale: scale.get() }],
  }));

  // On Android a modal is outside the app's view tree, so gestures need a root of their own.
  return (
    <GestureHandlerRootView style={look.fill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <Animated.View style={look.fill}>
          <Animated.View style={[look.fill, moved]}>
            <Picture url={url} label={label} fit="contain" style={look.fill} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const look = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', borderRadius: 0, backgroundColor: palette.night },
});
