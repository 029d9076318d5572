import { useEffect, useEffectEvent } from 'react';

import { onTurnEnd } from '@/lib/member/turn';

/** For what stays on screen when a sign-in ends, and must not pass to the next person. */
export function useTurnEnd(clear: () => void) {
  const listener = useEffectEvent(clear);
  useEffect(() => onTurnEnd(() => listener()), []);
}
