import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/theme';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/**
 * Whether a tap counts. The second of a double tap does not, whichever control has come to lie under it, unless
 * the first was on a control that `repeats`.
 */
export function admitTap(event: GestureResponderEvent | undefined, repeats = false) {
  // A screen reader or a keyboard presses without a place.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) <= DOUBLE_TAP.reach;
  if (isNear && timestamp - last.timestamp < DOUBLE_TAP.ms) return false;
  if (!repeats) last = { pageX, pageY, timestamp };
  return true;
}
