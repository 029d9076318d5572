import { cityDate } from '@city-guide/contract/guide/city-time';
import type { EventSession } from '@city-guide/contract/guide/events';
import { useState } from 'react';

import { useCityClock } from '@/hooks/useCityClock';
import { useRouteParams } from '@/hooks/useRouteParams';
import { isPast, runEnd } from '@/lib/guide/calendar';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

/** An event's first few sessions from the day that the address names, and the ways to see the others. */
export function useShownSessions(sessions: EventSession[]) {
  const { date = '' } = useRouteParams<{ date?: string }>();
  const { now, timeZone = 'UTC' } = useCityClock();
  const [count, setCount] = useState(FIRST_SHOWN);
  const [withEarlier, setWithEarlier] = useState(false);

  const isEarlier = (session: EventSession) =>
    cityDate(new Date(runEnd(session) ?? session.startsAt), timeZone) < date;
  const earlier = sessions.filter(isEarlier);
  const onward = sessions.filter((session) => !earlier.includes(session));
  // Those that have begun do not use up the places of those that can still be attended.
  const limit = count + onward.filter((session) => isPast(session, now)).length;
  const hidesEarlier = !withEarlier && earlier.length > 0 && onward.length > 0;
  return {
    shown: [...(hidesEarlier ? [] : earlier), ...onward.slice(0, limit)],
    showEarlier: hidesEarlier ? () => setWithEarlier(true) : undefined,
    showLater: onward.length > limit ? () => setCount(count + MORE_SHOWN) : undefined,
  };
}
