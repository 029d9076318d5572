import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CoverCard } from '@/components/guide/CoverCard';
import { RatingNote } from '@/components/guide/Stars';
import { ListRow } from '@/components/ListRow';
import { Loadable } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Row } from '@/components/Stacks';
import { showPlace } from '@/lib/guide/links';

import { useCityEvent } from '../business/useCityEvent';
import { EventDiscussion } from '../components/EventDiscussion';
import { SessionsCard } from '../components/SessionsCard';

export function CityEventView() {
  const { t } = useTranslation('events');
  const query = useCityEvent();
  return (
    <Screen back="/events">
      <ScrollBody onRefresh={query.refetch}>
        <Loadable query={query}>
          {(event) => (
            <>
              <CoverCard title={event.title} url={event.posterUrl}>
                <Row wrap>
                  <Badge label={t(`kinds.${event.category}`)} />
                  <RatingNote {...event} />
                </Row>
                {event.description !== '' && <AppText>{event.description}</AppText>}
                {event.venue && (
                  <ListRow
                    role="link"
                    icon="location-outline"
                    label={event.venue.name}
                    detail={event.venue.address}
                    onPress={() => showPlace(event.venueId)}
                  />
                )}
              </CoverCard>
              <SessionsCard event={event} />
              <EventDiscussion event={event} />
            </>
          )}
        </Loadable>
      </ScrollBody>
    </Screen>
  );
}
