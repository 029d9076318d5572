import type { OwnAd } from '@city-guide/contract/board/views';
import { useTranslation } from 'react-i18next';

import { Callout } from '../Callout';

/** Tells the owner that a change to the ad is waiting, or why it was rejected. */
export function EditNote({ ad: { edit, status, rejectionReason } }: { ad: OwnAd }) {
  const { t } = useTranslation('myAds');
  if (!edit) return null;
  return edit.status === 'rejected' ? (
    <Callout message={t('editRejected', { reason: rejectionReason ?? '' })} />
  ) : (
    <Callout tone="warning" message={t(status === 'active' ? 'editPending' : 'editPendingOffBoard')} />
  );
}
