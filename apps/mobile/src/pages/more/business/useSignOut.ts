import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { scopePath } from '@/lib/ads/search-chips';
import { hasChanges } from '@/lib/drafts/draft';
import { keptDrafts } from '@/lib/drafts/drafts';
import { saveToAccount } from '@/lib/drafts/send-draft';
import { countFormDrafts } from '@/lib/forms/form-drafts';
import { signOut } from '@/lib/member/sign-out';
import { watchTurn } from '@/lib/member/turn';
import { showToast } from '@/lib/toast';

/** Signing out clears the device. Drafts go to the account first, and what cannot go there is asked about. */
export function useSignOut() {
  const { t } = useTranslation(['account', 'ad']);
  const [atRisk, setAtRisk] = useState<string[]>();
  const [busy, setBusy] = useState(false);

  async function saveDrafts() {
    await Promise.all(keptDrafts.get().map(({ key }) => saveToAccount(key)));
    const ads = keptDrafts
      .get()
      .filter(hasChanges)
      .map(({ values, ad }) => values.title || ad?.title || scopePath(values) || t('ad:untitled'));
    const count = countFormDrafts();
    return count > 0 ? [...ads, t('signOut.forms', { count })] : ads;
  }

  async function confirm() {
    setBusy(true);
    const isSameTurn = watchTurn();
    const unsaved = atRisk ? [] : await saveDrafts();
    if (unsaved.length > 0) {
      setAtRisk(unsaved);
    } else if (isSameTurn()) {
      await signOut();
      showToast(t('signOut.done'));
    }
    setBusy(false);
  }

  return { atRisk, busy, confirm };
}
