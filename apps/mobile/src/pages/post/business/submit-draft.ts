import { isUnsent } from '@/lib/drafts/draft';
import { sendDraft, type Sent } from '@/lib/drafts/send-draft';

import type { PhotoWork } from './photo-work';
import type { PostingStore } from './posting-store';

export type Outcome = Sent | { photoFailure: string };

/** Uploads what is left and posts the ad. Photos that the server has swept are uploaded once more. */
export async function submitDraft(
  form: PostingStore,
  photos: PhotoWork,
  isRetry: boolean,
  mayRepeat = true,
): Promise<Outcome> {
  const photoFailure = await photos.uploadRest();
  if (photoFailure) {
    const saved = isUnsent(form.getState().draft) && (await sendDraft(form, { asDraft: true }));
    return saved && 'stopped' in saved ? saved : { photoFailure };
  }
  const sent = await sendDraft(form, { isRetry });
  const faults = 'failure' in sent ? sent.failure.fields : [];
  const swept = form
    .getState()
    .draft.photos.filter((_, index) => faults.some(({ path }) => path === `photoIds.${index}`));
  if (!mayRepeat || swept.length === 0) return sent;
  for (const { key } of swept) form.dispatch({ type: 'photoStored', photo: { key } });
  return submitDraft(form, photos, isRetry, false);
}
