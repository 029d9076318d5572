import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Loadable } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SessionFacts } from '@/components/tickets/SessionFacts';
import { TicketCard } from '@/components/tickets/TicketCard';

import { useCheckout } from '../business/useCheckout';

const BUY_LABELS = { none: 'open', pending: 'reopen', failed: 'tryAgain' } as const;

export function CheckoutView() {
  const { t } = useTranslation('tickets');
  const { offer, ticket, followed, buy, isOpening, refusal } = useCheckout();
  const status = ticket?.status ?? 'none';
  const footer =
    status === 'paid' ? (
      <ActionButton
        grow
        icon="ticket-outline"
        label={t('seeMine')}
        onPress={() => router.replace('/my-tickets')}
      />
    ) : (
      offer.currentData?.isOnSale && (
        <ActionButton
          grow
          kind={status === 'pending' ? 'secondary' : 'primary'}
          label={t(BUY_LABELS[status])}
          busy={isOpening}
          onPress={buy}
        />
      )
    );

  return (
    <Screen back="/events" title={t('checkout')}>
      <ScrollBody footer={footer}>
        {ticket ? (
          <TicketCard ticket={ticket} query={followed} />
        ) : (
          <Loadable query={offer}>
            {(session) => (
              <>
                <Card>
                  <SessionFacts session={session} />
                </Card>
                {session.isOnSale ? (
                  <AppText ink="muted">{t('howItWorks')}</AppText>
                ) : (
                  <Callout tone="warning" message={t('notOnSale')} />
                )}
              </>
            )}
          </Loadable>
        )}
        <Callout message={refusal} />
      </ScrollBody>
    </Screen>
  );
}
