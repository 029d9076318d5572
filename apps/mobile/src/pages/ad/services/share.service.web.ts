import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

/** Many desktop browsers have no share sheet, and there the link is copied. */
export async function shareLink(title: string, url: string) {
  // Closing the sheet rejects, which is no failure.
  if (navigator.canShare?.({ url })) return navigator.share({ title, url }).catch(() => {});
  await setStringAsync(url);
  showToast(i18n.t('ad:linkCopied'));
}
