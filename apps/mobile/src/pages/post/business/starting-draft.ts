import type { City } from '@city-guide/contract/common/city';
import { nanoid } from '@reduxjs/toolkit';

import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { checkDraft, storedHolder } from '@/lib/drafts/check-draft';
import { isUnsent, valuesFrom, type Draft } from '@/lib/drafts/draft';
import { findDraft, findDraftOfAd } from '@/lib/drafts/drafts';
import { adTranslator } from '@/lib/drafts/server-copy';
import { goneFailure, isOutage } from '@/lib/failure';
import { loadRules } from '@/lib/rules';
import { send } from '@/lib/store/send';

import type { PostTarget, Start } from '../types/post.types';

const newDraft = (values = valuesFrom({})): Draft => ({
  key: nanoid(),
  step: values.subcategory ? 1 : 0,
  values,
  photos: [],
  replaced: {},
  updatedAt: 0,
});

/** Decides what the form opens with. An ad that has been posted opens only from a fresh read. */
export async function startingDraft({ draft: key, edit, copy }: PostTarget, city: City): Promise<Start> {
  const { baseOn, valuesOf } = adTranslator(await loadRules(), city);
  const kept = findDraft(key) ?? (edit ? findDraftOfAd(edit) : undefined);

  if (kept) {
    const { ad, failure } = await checkDraft(storedHolder(kept.key));
    if (failure && !(isOutage(failure) && isUnsent(kept))) throw failure;
    if (ad) {
      const isOnOlder = ad.revision > (kept.ad?.revision ?? Infinity);
      return { ...baseOn(kept, ad), ad, isOnOlder, wasPosted: isUnsent(kept) && ad.status !== 'draft' };
    }
    const draft = findDraft(kept.key) ?? (!kept.ad && { ...kept, mayBePosted: false });
    if (!draft) throw goneFailure();
    return { draft };
  }

  const id = edit ?? copy;
  if (!id) return { draft: newDraft() };
  const [ad] = (await send(ownAdsApi.endpoints.findOwnAd, { id }).unwrap()).items;
  if (!ad) throw goneFailure();
  const draft = newDraft(valuesOf(ad));
  return edit ? { ...baseOn(draft, ad), ad } : { draft };
}
