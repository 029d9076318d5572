import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/MembersOnly';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { pageItems } from '@/lib/api/paging';

import { useOwnTickets } from '../business/useOwnTickets';
import { OwnTicket } from '../components/OwnTicket';

export function MyTicketsView() {
  const { t } = useTranslation('tickets');
  const query = useOwnTickets();
  const action = { label: t('empty.action'), onPress: () => router.dismissTo('/events') };
  return (
    <Screen back="/more" title={t('mine')}>
      <MembersOnly>
        <QueryList
          query={query}
          items={(data) => pageItems(data)}
          renderItem={(ticket) => <OwnTicket key={ticket.id} ticket={ticket} />}
          empty={{ icon: 'ticket-outline', title: t('empty.title'), message: t('empty.message'), action }}
        />
      </MembersOnly>
    </Screen>
  );
}
