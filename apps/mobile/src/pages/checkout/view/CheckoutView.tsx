import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { NotLoaded } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TextButton } from '@/components/TextButton';
import { SessionFacts } from '@/components/tickets/SessionFacts';
import { TicketCard } from '@/components/tickets/TicketCard';

import { useCheckout } from '../business/useCheckout';

const BUY_LABELS = { none: 'open', pending: 'reopen', failed: 'tryAgain' } as const;

export function CheckoutView() {
  const { t } = useTranslation('tickets');
  const { offer, session, ticket, followed, paidCount, buy, isBusy, refusal } = useCheckout();
  const status = ticket?.status ?? 'none';
  const seeMine = () => router.dismissTo('/my-tickets');
  const footer =
    status === 'paid' ? (
      <ActionButton grow icon="ticket-outline" label={t('seeMine')} onPress={seeMine} />
    ) : (
      session?.isOnSale && (
        <ActionButton
          grow
          kind={status === 'pending' || paidCount > 0 ? 'secondary' : 'primary'}
          label={t(paidCount > 0 ? 'buyAnother' : BUY_LABELS[status])}
          busy={isBusy}
          onPress={buy}
        />
      )
    );

  return (
    <Screen back="/events" title={t('checkout')}>
      <ScrollBody footer={footer}>
        {ticket && <TicketCard ticket={ticket} query={followed} />}
        {!ticket && !session && <NotLoaded query={offer} />}
        {!ticket && session && (
          <>
            <Card>
              <SessionFacts session={session} />
            </Card>
            {session.isOnSale && <AppText ink="muted">{t('howItWorks')}</AppText>}
          </>
        )}
        {status !== 'paid' && session?.isOnSale === false && (
          <Callout tone="warning" message={t('notOnSale')} />
        )}
        {status !== 'paid' && paidCount > 0 && (
          <>
            <Callout tone="success" message={t('alreadyPaid', { count: paidCount })} />
            <TextButton role="link" label={t('seeMine')} onPress={seeMine} />
          </>
        )}
        <Callout message={refusal} />
      </ScrollBody>
    </Screen>
  );
}
