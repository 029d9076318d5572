import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';

import { useSignOut } from '../business/useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { atRisk, busy, confirm } = useSignOut();
  // Staying takes the place of the button just pressed, so that a double tap discards nothing.
  const footer = atRisk ? (
    <ActionButton grow label={t('signOut.stay')} disabled={busy} onPress={onClose} />
  ) : (
    <ActionButton grow label={t('signOut.action')} busy={busy} onPress={confirm} />
  );

  return (
    <Sheet
      title={t(atRisk ? 'signOut.unsentTitle' : 'signOut.title')}
      locked={busy}
      onClose={onClose}
      footer={footer}
    >
      <AppText ink="muted">{t(atRisk ? 'signOut.unsent' : 'signOut.message')}</AppText>
      {atRisk && (
        <>
          <Callout tone="warning" message={atRisk.join('\n')} />
          <ActionButton kind="danger" label={t('signOut.discard')} busy={busy} onPress={confirm} />
        </>
      )}
    </Sheet>
  );
}
