import type { Ticket } from '@city-guide/contract/members/tickets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Stacks';
import { TicketCard } from '@/components/tickets/TicketCard';

import { useOwnTicket } from '../business/useOwnTicket';

export function OwnTicket({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation('tickets');
  const { query, canBePaid, open, remove } = useOwnTicket(ticket);
  const [isAsking, setAsking] = useState(false);
  return (
    <TicketCard ticket={ticket} query={query}>
      <Row wrap>
        {canBePaid && <ActionButton small grow label={t('pay')} onPress={open} />}
        <ActionButton
          small
          grow
          kind="secondary"
          label={t('remove.action')}
          onPress={() => setAsking(true)}
        />
      </Row>
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('remove.title')}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </TicketCard>
  );
}
