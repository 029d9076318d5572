import type { EventListing } from '@city-guide/contract/guide/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { PictureCard } from '@/components/guide/PictureCard';
import { RatingNote } from '@/components/guide/Stars';
import { Column, Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { writeSessionTime } from '@/lib/guide/calendar';
import { showEvent } from '@/lib/guide/links';
import { space } from '@/theme';

export function ListingCard({ event, opensVenue }: { event: EventListing; opensVenue: boolean }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  return (
    <Column gap="sm">
      {opensVenue && <Heading style={look.venue}>{event.venue?.name ?? t('noVenue')}</Heading>}
      <PictureCard
        url={event.posterUrl}
        icon="calendar-outline"
        title={event.title}
        detail={t(`kinds.${event.category}`)}
        onPress={() => showEvent(event.id)}
      >
        <Row wrap gap="xs">
          {event.sessions.map((session) => (
            <Badge key={session.id} tone="success" label={writeSessionTime(format, session)} />
          ))}
          <RatingNote {...event} />
        </Row>
      </PictureCard>
    </Column>
  );
}

const look = StyleSheet.create({ venue: { marginTop: space.xs } });
