import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const HOLD_MS = 250;

type Props = { width: number; onDrop: (x: number, y: number) => void; children: ReactNode };

/** Follows the finger after a short hold, so that an ordinary swipe still scrolls the page. */
export function Draggable({ width, onDrop, children }: Props) {
  const shift = useSharedValue<{ x: number; y: number } | null>(null);

  const drag = Gesture.Pan()
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => shift.set({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) => shift.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => scheduleOnRN(onDrop, translationX, translationY))
    .onFinalize(() => shift.set(null));

  const lifted = useAnimatedStyle(() => {
    const held = shift.get();
    return {
      zIndex: held ? 1 : 0,
      transform: [{ translateX: held?.x ?? 0 }, { translateY: held?.y ?? 0 }, { scale: held ? 1.06 : 1 }],
    };
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[{ width }, lifted]}>{children}</Animated.View>
    </GestureDetector>
  );
}
