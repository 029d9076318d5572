import type { EventListing } from '@city-guide/contract/guide/events';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PictureCard } from '@/components/guide/PictureCard';
import { SHELF_CARD_WIDTH } from '@/components/guide/Shelf';
import { useFormat } from '@/hooks/useCity';
import { writeSessionTime } from '@/lib/guide/calendar';
import { showEvent } from '@/lib/guide/links';

export function TodayCard({ event }: { event: EventListing }) {
  const { t } = useTranslation('events');
  const format = useFormat();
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
      <AppText variant="label" ink="link" numberOfLines={1}>
        {event.sessions.map((session) => writeSessionTime(format, session)).join(' · ')}
      </AppText>
    </PictureCard>
  );
}
