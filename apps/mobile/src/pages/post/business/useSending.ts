import type { OwnAd } from '@city-guide/contract/board/views';

import { toFailure, type Failure } from '@/lib/failure';
import { dropDraft, ownAdsApi, updateDraft, type Draft } from '@/pages/ads';

import { toAdInput } from './draft-values';
import type { DraftHandle } from './useDraft';
import type { Photos } from './usePhotos';

type Outcome = { ad: OwnAd } | { failure: Failure } | { photoFailure: string };

export const isUnsent = ({ ad }: Draft) => !ad || ad.status === 'draft';

/** Takes a draft to the server. However often it is called for one draft, there is one ad. */
export function useSending({ current, change }: DraftHandle, { uploadRest }: Photos) {
  const [createAd] = ownAdsApi.useCreateAdMutation();
  const [replaceAd] = ownAdsApi.useReplaceAdMutation();

  async function save({ key, ad, values, photos }: Draft, asDraft: boolean) {
    const photoIds = photos.flatMap(({ uploaded }) => uploaded?.id ?? []);
    const data = { ...toAdInput(values), photoIds, draft: asDraft };
    if (ad) {
      const replaced = await replaceAd({ id: ad.id, data });
      // A draft that was deleted on another device is posted afresh, so that nothing typed is lost.
      if (!replaced.error || toFailure(replaced.error).status !== 404) return replaced;
    }
    const created = await createAd({ key, data });
    // An earlier try arrived although its answer did not, and the form has changed since.
    const earlierId = created.error && toFailure(created.error).instance?.split('/').at(-1);
    return earlierId ? replaceAd({ id: earlierId, data }) : created;
  }

  /** Copies the draft to the member's account. The device keeps it unless the server now has all of it. */
  async function saveAsDraft() {
    const draft = current();
    if (!isUnsent(draft)) return;
    const { data: ad } = await save(draft, true);
    if (!ad) return;
    const isWhole = current().updatedAt === draft.updatedAt && draft.photos.every((photo) => photo.uploaded);
    if (isWhole) dropDraft(draft.key);
    else updateDraft(draft.key, () => ({ ad: { id: ad.id, status: ad.status } }));
  }

  async function submit(mayRetry = true): Promise<Outcome> {
    const photoFailure = await uploadRest();
    if (photoFailure) {
      void saveAsDraft();
      return { photoFailure };
    }
    const draft = current();
    const { data: ad, error } = await save(draft, false);
    if (ad) return { ad };

    const failure = toFailure(error);
    const isSwept = (index: number) => failure.fields.some(({ path }) => path === `photoIds.${index}`);
    if (!mayRetry || !draft.photos.some((_, index) => isSwept(index))) return { failure };
    change({ photos: draft.photos.map((photo, index) => (isSwept(index) ? { key: photo.key } : photo)) });
    return submit(false);
  }

  return { saveAsDraft, submit };
}
