import { ownAdsApi } from '../ads/own-ads.service';
import { toFailure } from '../failure';
import { store } from '../store';
import { toAdInput } from './draft-input';
import { dropDraft, keptDrafts, updateDraft, type Draft } from './drafts';

const { createAd, replaceAd } = ownAdsApi.endpoints;
const UNTRACKED = { track: false };

export const isUnsent = ({ ad }: Draft) => !ad || ad.status === 'draft';

/** Takes a draft to the server. However often it is called for one draft, there is one ad. */
export async function sendDraft({ key, ad, values, photos }: Draft, asDraft: boolean) {
  const photoIds = photos.flatMap(({ uploaded }) => uploaded?.id ?? []);
  const data = { ...toAdInput(values), photoIds, draft: asDraft };
  const replace = (id: string) => store.dispatch(replaceAd.initiate({ id, data }, UNTRACKED));
  if (ad) {
    const replaced = await replace(ad.id);
    // A draft that was deleted on another device is posted afresh, so that nothing typed is lost.
    if (!replaced.error || toFailure(replaced.error).status !== 404) return replaced;
  }
  const created = await store.dispatch(createAd.initiate({ key, data }, UNTRACKED));
  // An earlier try arrived although its answer did not, and the form has changed since.
  const earlierId = created.error && toFailure(created.error).instance?.split('/').at(-1);
  return earlierId ? replace(earlierId) : created;
}

/** Copies a draft to the member's account. The device keeps it unless the server now has all of it. */
export async function saveToAccount(draft: Draft) {
  if (!isUnsent(draft)) return;
  const { data: ad } = await sendDraft(draft, true);
  if (!ad) return;
  const isUnchanged = keptDrafts.get().find(({ key }) => key === draft.key)?.updatedAt === draft.updatedAt;
  if (isUnchanged && draft.photos.every((photo) => photo.uploaded)) dropDraft(draft.key);
  else updateDraft(draft.key, () => ({ ad: { id: ad.id, status: ad.status } }));
}
