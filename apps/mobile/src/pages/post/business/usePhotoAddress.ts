import { useEffect, useState } from 'react';

import type { DraftPhoto } from '@/lib/drafts/draft';
import { photoShelf } from '@/lib/drafts/photo-shelf';

/** A photo's thumbnail, or its copy on the device until it has been uploaded. */
export function usePhotoAddress({ key, uploaded }: DraftPhoto, isShelved: boolean) {
  const [local, setLocal] = useState<string>();
  const needsLocal = !uploaded && isShelved;
  useEffect(() => {
    if (needsLocal) void photoShelf.address(key).then(setLocal);
  }, [key, needsLocal]);
  return local ?? uploaded?.thumbUrl;
}
