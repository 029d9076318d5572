import type { EventListing } from '@city-guide/contract/guide/events';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PictureCard } from '@/components/guide/PictureCard';
import { SHELF_CARD_WIDTH } from '@/components/guide/Shelf';
import { useFormat } from '@/hooks/useCity';
import { useCityClock } from '@/hooks/useCityClock';
import { isPast, writeSessionTime } from '@/lib/guide/calendar';
import { showEvent } from '@/lib/guide/links';

export function TodayCard({ event }: { event: EventListing }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { now } = useCityClock();
  const coming = event.sessions.filter((session) => !isPast(session, now));
  const isOver = coming.length === 0;
  const time = (isOver ? event.sessions.slice(-1) : coming)
    .map((session) => writeSessionTime(format, session))
    .join(' · ');
  return (
    <PictureCard
      upright
      url={event.posterUrl}
      icon="calendar-outline"
      title={event.title}
      detail={`${t(`kinds.${event.category}`)} · ${event.venue?.name ?? t('noVenue')}`}
      onPress={() => showEvent(event.id)}
      style={{ width: SHELF_CARD_WIDTH }}
    >
      <AppText variant="label" ink={isOver ? 'muted' : 'link'} numberOfLines={1}>
        {isOver ? t('pastTime', { time }) : time}
      </AppText>
    </PictureCard>
  );
}
