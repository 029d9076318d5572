import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canPlaceCalls, placeCall } from '@/lib/phone-line';
import { showFailure, showToast } from '@/lib/toast';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { Column } from './Stacks';

type Props = {
  title: string;
  /** One number. An extension follows a comma. */
  phone: string;
  /** How the number reads, where that is not how it is dialled. */
  phoneText?: string;
  note?: string;
  /** Offers a text message too. */
  onText?: () => void;
  onClose: () => void;
};

/** Shows a number and asks before dialling it. A device that cannot call offers only to copy. Mount it to open it. */
export function DialSheet({ title, phone, phoneText = phone, note, onText, onClose }: Props) {
  const { t } = useTranslation();
  const [canCall, setCanCall] = useState(true);
  useEffect(() => void canPlaceCalls().then(setCanCall), []);

  const call = () =>
    placeCall(phone.replace(/[^\d+*#,]/g, '').replaceAll('#', '%23')).then(onClose, () => setCanCall(false));
  const copy = () =>
    setStringAsync(phone).then(() => {
      onClose();
      showToast(t('dial.copied'));
    }, showFailure);

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="xs">
        <AppText variant="display" selectable>
          {phoneText}
        </AppText>
        {note ? <AppText ink="muted">{note}</AppText> : null}
        {!canCall && <AppText ink="muted">{t('dial.cannotCall')}</AppText>}
      </Column>
      <Column gap="sm">
        {canCall && (
          <ActionButton icon="call-outline" label={t('dial.call', { phone: phoneText })} onPress={call} />
        )}
        {onText && (
          <ActionButton kind="secondary" icon="chatbubble-outline" label={t('dial.text')} onPress={onText} />
        )}
        <ActionButton
          kind={canCall ? 'secondary' : 'primary'}
          icon="copy-outline"
          label={t('dial.copy')}
          onPress={copy}
        />
      </Column>
    </Sheet>
  );
}
