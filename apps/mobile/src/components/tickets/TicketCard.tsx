import type { Ticket } from '@city-guide/contract/members/tickets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueryResult } from '@/hooks/useFreshness';
import { palette, space } from '@/theme';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stacks';
import { SessionFacts } from './SessionFacts';

const TONES = { paid: 'success', pending: 'warning', failed: 'danger' } as const;

type Props = {
  ticket: Ticket;
  /** Follows the order while it is pending. Its answer takes the ticket's place. */
  query: QueryResult<Ticket>;
};

export function TicketCard({ ticket: saved, query }: Props) {
  const { t } = useTranslation('tickets');
  const ticket = query.currentData ?? saved;
  const { status, isAwaited, orderRef } = ticket;

  return (
    <View role="article" aria-label={ticket.eventTitle}>
      <Card>
        <SessionFacts session={ticket} />
        <Column gap="sm" role="status" style={look.stub}>
          <Row spread wrap>
            <AppText variant="strong" selectable>
              {t('order', { orderRef })}
            </AppText>
            <Badge label={t(`status.${status}`)} tone={TONES[status]} />
          </Row>
          <AppText variant="meta" ink="muted">
            {t(`notes.${isAwaited ? 'awaited' : status}`)}
          </AppText>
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
