import { openingState, type OpeningSpan } from '@city-guide/contract/guide/opening-hours';
import { useTranslation } from 'react-i18next';

import { useCityClock } from '@/hooks/useCityClock';

import { Badge } from '../Badge';

export function OpenBadge({ hours }: { hours: OpeningSpan[] }) {
  const { t } = useTranslation('directory');
  const { now, timeZone } = useCityClock();
  const state = timeZone ? openingState(hours, now, timeZone) : 'unknown';
  return state === 'unknown' ? null : (
    <Badge label={t(state)} tone={state === 'open' ? 'success' : 'danger'} />
  );
}
