import { useEffect } from 'react';

import { keptDrafts } from '@/lib/drafts/drafts';
import { photoShelf } from '@/lib/drafts/photo-shelf';
import { useAppSelector } from '@/lib/store';

const isInDraft = (key: string) =>
  keptDrafts.get().some(({ photos }) => photos.some((photo) => photo.key === key));

/** Removes from the device the photos of drafts that were posted, deleted or signed out of. */
export function useDraftPhotoSweep() {
  const count = useAppSelector((state) => keptDrafts.select(state).length);
  // What cannot be removed now is tried again at the next change.
  useEffect(() => void photoShelf.keepOnly(isInDraft).catch(() => {}), [count]);
}
