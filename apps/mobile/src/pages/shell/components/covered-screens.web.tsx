import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';

import { palette } from '@/theme';

function HiddenWhenCovered({ children }: { children: ReactElement }) {
  const focused = useIsFocused();
  // Hiding restyles every element of the screen, so it waits until the one that covers it is drawn.
  const wasFocused = useDeferredValue(focused);
  const visibility = focused || wasFocused ? undefined : 'hidden';
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
        background: palette.canvas,
        visibility,
      }}
    >
      {children}
    </div>
  );
}

const screenLayout = ({ children }: { children: ReactElement }) => (
  <HiddenWhenCovered>{children}</HiddenWhenCovered>
);

/**
 * In a browser the navigators take a covered screen out of the layout. Its list then measures every row as
 * zero, mounts them all and loses its place. These options leave it laid out, and only hide it.
 */
export const keepCovered = {
  stack: { screenLayout },
  stackScreen: { presentation: 'transparentModal' },
  tabs: { screenLayout, detachInactiveScreens: false },
};
