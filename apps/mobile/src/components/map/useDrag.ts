import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const DRAG_AFTER = 8;
const AT_REST = { x: 0, y: 0 };

/** Follows a drag over a view, leaving taps to its children, and reports how far it went. */
export function useDrag(onEnd: (offset: typeof AT_REST) => void) {
  const start = useRef(AT_REST);
  const [offset, setOffset] = useState(AT_REST);
  const offsetOf = ({ nativeEvent }: GestureResponderEvent) => ({
    x: nativeEvent.pageX - start.current.x,
    y: nativeEvent.pageY - start.current.y,
  });

  function release(event: GestureResponderEvent) {
    onEnd(offsetOf(event));
    setOffset(AT_REST);
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => Math.hypot(offsetOf(event).x, offsetOf(event).y) > DRAG_AFTER,
    onResponderMove: (event) => setOffset(offsetOf(event)),
    onResponderRelease: release,
    onResponderTerminate: () => setOffset(AT_REST),
  };
  return { offset, handlers };
}
