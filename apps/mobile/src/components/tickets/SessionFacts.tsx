import type { SessionSummary } from '@city-guide/contract/members/tickets';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useCity';

import { Heading } from '../AppText';
import { Fact } from '../Fact';
import { Column } from '../Stacks';

export function SessionFacts({ session }: { session: SessionSummary & { seats?: string | null } }) {
  const { t } = useTranslation('tickets');
  const format = useFormat();
  const { eventTitle, startsAt, venueName, venueAddress, price, seats } = session;
  const venue = [venueName, venueAddress].filter(Boolean).join(', ');
  return (
    <Column gap="md">
      <Heading variant="title">{eventTitle}</Heading>
      <Fact icon="time-outline" label={t('starts')} value={format.dayAndTime(startsAt)} />
      {venue !== '' && <Fact icon="location-outline" label={t('venue')} value={venue} />}
      {seats ? (
        <Fact icon="ticket-outline" label={t('seats')} value={seats} />
      ) : (
        price !== null && <Fact icon="cash-outline" label={t('price')} value={format.money(price)} />
      )}
    </Column>
  );
}
