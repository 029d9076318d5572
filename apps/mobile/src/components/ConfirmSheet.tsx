import { useState, type ReactNode } from 'react';

import { toFailure } from '@/lib/failure';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Callout } from './Callout';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet is locked until this settles. It then closes, or shows why it failed. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

/** Mount it to open it. */
export function ConfirmSheet({ title, message, confirmLabel, danger, onConfirm, onClose, children }: Props) {
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  async function confirm() {
    setBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setRefusal(toFailure(error).message);
    }
    setBusy(false);
  }

  return (
    <Sheet
      title={title}
      locked={busy}
      onClose={onClose}
      footer={
        <ActionButton
          grow
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={confirm}
        />
      }
    >
      {message !== undefined && <AppText ink="muted">{message}</AppText>}
      {children}
      <Callout message={refusal} />
    </Sheet>
  );
}
