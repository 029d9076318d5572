import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP } from '@/theme';

/** In a browser a second click would also select text or follow a link, so the spot is covered for a moment. */
export function admitTap({ nativeEvent: click }: GestureResponderEvent, repeats = false) {
  if (repeats || !(click instanceof MouseEvent) || click.detail === 0) return true;
  const { reach, ms } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${click.clientX - reach}px`,
    top: `${click.clientY - reach}px`,
    padding: `${reach}px`,
    // Above a sheet.
    zIndex: 10_000,
  });
  cover.onmousedown = (press) => press.preventDefault();
  // An animation's time starts with the next frame, so a slow screen does not use it up.
  cover.animate(null, ms).onfinish = () => cover.remove();
  return true;
}
