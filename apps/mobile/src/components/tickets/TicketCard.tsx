import type { Ticket } from '@city-guide/contract/members/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/useCity';
import type { QueryResult } from '@/hooks/useFreshness';
import { palette, space } from '@/theme';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Column, Row } from '../Stacks';
import { SessionFacts } from './SessionFacts';

const TONES = { paid: 'success', pending: 'warning', failed: 'danger' } as const;

type Props = {
  ticket: Ticket;
  /** Follows the order until it is paid. Its answer takes the ticket's place. */
  query: QueryResult<Ticket> & { isChecking: boolean };
  /** What can be done with it while it is unpaid. */
  children?: ReactNode;
};

export function TicketCard({ ticket: saved, query, children }: Props) {
  const { t } = useTranslation('tickets');
  const format = useFormat();
  const ticket = query.currentData ?? saved;
  const { status, isAwaited, orderRef, movedFrom, isCancelled } = ticket;
  const isUnsure = status !== 'paid' && query.isChecking;

  return (
    <View role="article" aria-label={ticket.eventTitle}>
      <Card>
        <SessionFacts session={ticket} />
        {isCancelled ? (
          <Callout tone="warning" message={t(status === 'paid' ? 'cancelledPaid' : 'cancelled')} />
        ) : (
          movedFrom && <Callout tone="warning" message={t('moved', { time: format.dayAndTime(movedFrom) })} />
        )}
        <Column gap="sm" role="status" style={look.stub}>
          <Row spread wrap>
            <AppText variant="strong" selectable>
              {t('order', { orderRef })}
            </AppText>
            {isUnsure ? (
              <Badge label={t('checking')} />
            ) : (
              <Badge label={t(`status.${status}`)} tone={TONES[status]} />
            )}
          </Row>
          {!isUnsure && !isCancelled && (
            <AppText variant="meta" ink="muted">
              {t(`notes.${isAwaited ? 'awaited' : status}`)}
            </AppText>
          )}
        </Column>
        {status === 'pending' && !isAwaited && (
          <ActionButton
            small
            kind="secondary"
            icon="refresh"
            label={t('checkAgain')}
            busy={query.isFetching}
            onPress={() => query.refetch()}
          />
        )}
        {status !== 'paid' && children}
      </Card>
    </View>
  );
}

const look = StyleSheet.create({
  stub: {
    marginTop: space.sm,
    paddingTop: space.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.buttonBorder,
  },
});
