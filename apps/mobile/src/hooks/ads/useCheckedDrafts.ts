import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { checkKeptDrafts } from '@/lib/drafts/check-draft';
import { keptDrafts } from '@/lib/drafts/drafts';
import { useKept } from '@/lib/store/kept-value';

/** The device's drafts, once the server has been asked what became of them. It asks again when `news` changes. */
export function useCheckedDrafts(news?: unknown) {
  const drafts = useKept(keptDrafts);
  const [isChecked, setChecked] = useState(drafts.length === 0);
  const isInFront = useIsFocused();
  useEffect(() => {
    if (isInFront) void checkKeptDrafts().then(() => setChecked(true));
  }, [news, isInFront]);
  return isChecked ? drafts : undefined;
}
