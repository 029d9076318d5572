import type { EventListing } from '@city-guide/contract/guide/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { PictureCard } from '@/components/guide/PictureCard';
import { RatingNote } from '@/components/guide/Stars';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import { useFormat } from '@/hooks/useCity';
import { useCityClock } from '@/hooks/useCityClock';
import { isPast, writeSessionTime } from '@/lib/guide/calendar';
import { showEvent, showPlace } from '@/lib/guide/links';
import { space } from '@/theme';

function VenueHeading({ venue }: Pick<EventListing, 'venue'>) {
  const { t } = useTranslation('events');
  if (!venue) return <Heading>{t('noVenue')}</Heading>;
  return (
    <Tappable role="link" onPress={() => showPlace(venue.id)} style={look.venue}>
      <Heading style={look.name}>{venue.name}</Heading>
      <Icon name="chevron-forward" size={16} ink="link" />
    </Tappable>
  );
}

type Props = { event: EventListing; date: string | undefined; opensVenue: boolean };

export function ListingCard({ event, date, opensVenue }: Props) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { now } = useCityClock();
  return (
    <Column gap="xs">
      {opensVenue && <VenueHeading venue={event.venue} />}
      <PictureCard
        url={event.posterUrl}
        icon="calendar-outline"
        title={event.title}
        detail={t(`kinds.${event.category}`)}
        onPress={() => showEvent(event.id, date)}
      >
        <Row wrap gap="xs">
          {event.sessions.map((session) => {
            const time = writeSessionTime(format, session);
            return isPast(session, now) ? (
              <Badge key={session.id} label={t('pastTime', { time })} />
            ) : (
              <Badge key={session.id} tone="success" label={time} />
            );
          })}
          <RatingNote {...event} />
        </Row>
      </PictureCard>
    </Column>
  );
}

const look = StyleSheet.create({
  venue: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
