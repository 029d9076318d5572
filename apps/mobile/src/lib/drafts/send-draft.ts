import type { OwnAd } from '@city-guide/contract/board/views';

import { ownAdsApi } from '../ads/own-ads.service';
import { goneFailure, isOutage, toFailure, type Failure } from '../failure';
import { isOutdated, withSent } from '../forms/edit';
import { store } from '../store';
import { send } from '../store/send';
import { checkDraft, storedHolder, type DraftHolder } from './check-draft';
import { editOf, fieldsOf, hasChanges, isUnsent, withEdit, type Draft } from './draft';
import { toAdInput } from './draft-input';

const { createAd, replaceAd } = ownAdsApi.endpoints;

/** `stopped` says what has happened to the ad elsewhere, which its owner must see before anything is saved. */
export type Sent = { ad: OwnAd } | { failure: Failure } | { stopped: 'changed' | 'deleted' | 'posted' };

type Intention = {
  asDraft?: boolean;
  /** The same form has tried to post before and got no answer, so an ad that turns up is its own to correct. */
  isRetry?: boolean;
};

async function request(holder: DraftHolder, draft: Draft, asDraft: boolean) {
  const { key, ad, values, mayBePosted } = draft;
  const photos = draft.photos.filter((photo) => photo.uploaded);
  const data = {
    ...toAdInput(values),
    photoIds: photos.flatMap(({ uploaded }) => uploaded?.id ?? []),
    draft: asDraft,
  };
  // Noted first, because the app may be closed before the answer comes.
  const noted = withEdit(draft, withSent(editOf(draft), fieldsOf({ values, photos })));
  holder.put({ draft: { ...noted, mayBePosted: mayBePosted || (!asDraft && isUnsent(draft)) } });

  const reply = await (ad ? send(replaceAd, { ad, data }) : send(createAd, { key, data }));
  const refused = reply.error && !isOutage(reply.error) && holder.current();
  if (refused) holder.put({ draft: { ...refused, mayBePosted } });
  return reply;
}

/** Takes a draft to the server. However often it is called for one draft, there is one ad. */
export async function sendDraft(holder: DraftHolder, intention: Intention, mayRepeat = true): Promise<Sent> {
  const { asDraft = false, isRetry } = intention;
  const draft = holder.current();
  if (!draft) return { failure: goneFailure() };
  const { data, error } = await request(holder, draft, asDraft);
  if (data && asDraft) await checkDraft(holder, data);
  if (data) return { ad: data };
  if (!mayRepeat || !isOutdated(toFailure(error))) return { failure: toFailure(error) };

  const { ad, elsewhere = [], failure } = await checkDraft(holder);
  if (failure) return { failure };
  if (!ad) return { stopped: 'deleted' };
  const rebased = holder.current();
  const wouldOverwrite = asDraft || (!isRetry && rebased && hasChanges(rebased));
  if (isUnsent(draft) && ad.status !== 'draft' && wouldOverwrite) return { stopped: 'posted' };
  // With nobody else's change in it, the server's copy is an earlier try of this draft.
  return elsewhere.length > 0 ? { stopped: 'changed' } : sendDraft(holder, intention, false);
}

/** Copies a stored draft to the member's account where it can, and says what the draft now is. */
export async function saveToAccount(key: string) {
  const holder = storedHolder(key);
  const before = holder.current();
  if (!before) return undefined;
  const { ad, failure } = await checkDraft(holder);
  if (isUnsent(before) && ad && ad.status !== 'draft') {
    store.dispatch(ownAdsApi.util.invalidateTags(['OwnAds']));
    return 'posted';
  }
  const draft = holder.current();
  if (!draft) return undefined;
  if (!isUnsent(draft)) return 'edit';
  if (draft.mayBePosted) return 'unsure';
  if (!failure && hasChanges(draft)) await sendDraft(holder, { asDraft: true }, false);
  return 'draft';
}
