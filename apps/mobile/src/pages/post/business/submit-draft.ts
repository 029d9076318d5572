import type { OwnAd } from '@city-guide/contract/board/views';

import { saveToAccount, sendDraft } from '@/lib/drafts/send-draft';
import { toFailure, type Failure } from '@/lib/failure';

import type { DraftHandle } from './useDraft';
import type { Photos } from './usePhotos';

type Outcome = { ad: OwnAd } | { failure: Failure } | { photoFailure: string };

/** Uploads what is left and posts the ad. Photos that the server has swept are uploaded once more. */
export async function submitDraft(handle: DraftHandle, photos: Photos, mayRetry = true): Promise<Outcome> {
  const photoFailure = await photos.uploadRest();
  const draft = handle.current();
  if (photoFailure) {
    void saveToAccount(draft);
    return { photoFailure };
  }
  const { data: ad, error } = await sendDraft(draft, false);
  if (ad) return { ad };

  const failure = toFailure(error);
  const isSwept = (index: number) => failure.fields.some(({ path }) => path === `photoIds.${index}`);
  if (!mayRetry || !draft.photos.some((_, index) => isSwept(index))) return { failure };
  handle.change({
    photos: draft.photos.map((photo, index) => (isSwept(index) ? { key: photo.key } : photo)),
  });
  return submitDraft(handle, photos, false);
}
