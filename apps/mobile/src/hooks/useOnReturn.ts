import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Acts whenever the user comes back from another app or window. */
export function useOnReturn(act: () => unknown, isWanted: boolean) {
  const onReturn = useEffectEvent(act);
  useEffect(() => {
    if (!isWanted) return;
    const onFocus = () => void onReturn();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
    // A page stays visible behind a pop-up, so only its focus tells that the pop-up has been left.
    const page = Platform.OS === 'web' ? window : undefined;
    page?.addEventListener('focus', onFocus);
    return () => {
      subscription.remove();
      page?.removeEventListener('focus', onFocus);
    };
  }, [isWanted]);
}
