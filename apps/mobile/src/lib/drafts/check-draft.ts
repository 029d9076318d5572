import type { OwnAd } from '@city-guide/contract/board/views';

import { ownAdsApi } from '../ads/own-ads.service';
import { toFailure, type Failure } from '../failure';
import type { FieldChange } from '../forms/edit';
import { keptCity } from '../guide/kept-city';
import { watchTurn } from '../member/turn';
import { loadRules } from '../rules';
import { send } from '../store/send';
import { hasChanges, isUnsent, type Draft } from './draft';
import { dropDraft, findDraft, keepDraft, keptDrafts } from './drafts';
import { adTranslator } from './server-copy';

const { deleteAd, findOwnAd } = ownAdsApi.endpoints;

export type DraftUpdate = { draft: Draft; elsewhere?: FieldChange[]; conflicts?: FieldChange[] };

/** Where a draft lives while it is checked or sent: in an open form, or in the device's storage. */
export type DraftHolder = {
  /** Nothing once the draft is deleted, or its member's sign-in has ended. */
  current: () => Draft | undefined;
  put: (update: DraftUpdate) => void;
};

export function storedHolder(key: string): DraftHolder {
  const isSameTurn = watchTurn();
  const current = () => (isSameTurn() ? findDraft(key) : undefined);

  function put({ draft, conflicts = [] }: DraftUpdate) {
    const before = current();
    if (!before) return;
    // Of an ad that was deleted, only a draft with unsent work in it lives on.
    if (before.ad && !draft.ad && !(isUnsent(before) && hasChanges(before))) return dropDraft(key);
    if (!draft.ad || !hasChanges(draft) || (isUnsent(before) && conflicts.length === 0))
      return keepDraft(draft);
    // Nobody is looking, so the changes stay on their revision until a form can show what they would overwrite.
    keepDraft({ ...before, ad: { ...draft.ad, revision: before.ad?.revision }, mayBePosted: false });
  }
  return { current, put };
}

const findAdOf = ({ ad, key }: Draft) => send(findOwnAd, ad ? { id: ad.id } : { key });

type Checked = { ad?: OwnAd; elsewhere?: FieldChange[]; failure?: Failure };

/** Asks what has become of a draft on the server, unless a save has just `answered` that, and brings it into line. */
export async function checkDraft(holder: DraftHolder, answered?: OwnAd): Promise<Checked> {
  const asked = holder.current();
  if (!asked) return {};
  try {
    const ad = answered ?? (await findAdOf(asked).unwrap()).items[0];
    const [rules, city, draft] = [await loadRules(), keptCity.get(), holder.current()];
    // A save that was answered meanwhile knows better.
    if (!draft || !city || draft.ad?.revision !== asked.ad?.revision) return { ad };
    const alone = { ...draft, mayBePosted: false, ...(draft.ad && { ad: undefined, replaced: undefined }) };
    const update: DraftUpdate = ad ? adTranslator(rules, city).baseOn(draft, ad) : { draft: alone };
    holder.put(update);
    return { ad, elsewhere: update.elsewhere };
  } catch (error) {
    return { failure: toFailure(error) };
  }
}

export const checkKeptDrafts = () =>
  Promise.all(keptDrafts.get().map(({ key }) => checkDraft(storedHolder(key))));

/**
 * Deletes the device's draft, and the server's if that is still the same draft. Returns the ad that stays
 * otherwise. Rejects when the server would have to be asked and cannot be.
 */
export async function deleteDraft(draft: Draft) {
  const { key, ad: seen, mayBePosted } = draft;
  const { data, error } = await findAdOf(draft);
  if (error && (seen || mayBePosted)) throw error;
  const ad = data?.items[0];
  const isSame = ad?.status === 'draft' && ad.revision === (seen?.revision ?? 1);
  if (isSame) await send(deleteAd, ad).unwrap();
  dropDraft(key);
  return isSame ? undefined : ad;
}
