import type { AdStatus, PriceType } from '@city-guide/contract/board/states';
import type { AdPhoto } from '@city-guide/contract/board/views';
import { useEffect } from 'react';

import { useAppSelector } from '../store';
import { defineKept } from '../store/kept-value';
import { photoShelf } from './photo-shelf';

/** The form's fields, exactly as typed. */
export type DraftValues = Record<
  'category' | 'subcategory' | 'title' | 'description' | 'price' | 'phone',
  string
> & {
  priceType: PriceType;
  vehicle: Record<string, string>;
  attributes: Record<string, string>;
};

export type DraftPhoto = { key: string; uploaded?: AdPhoto };

/** An unsent ad, or an unsent change to one. */
export type Draft = {
  /** Also the idempotency key of its first save. */
  key: string;
  /** The ad on the server that it continues or changes. */
  ad?: { id: string; status: AdStatus };
  step: number;
  values: DraftValues;
  photos: DraftPhoto[];
  updatedAt: number;
};

/** The latest first. */
export const keptDrafts = defineKept<Draft[]>('member', 'drafts', []);

const others = (key: string) => keptDrafts.get().filter((draft) => draft.key !== key);

export const dropDraft = (key: string) => keptDrafts.set(others(key));

export const keepDraft = (draft: Draft) =>
  keptDrafts.set([{ ...draft, updatedAt: Date.now() }, ...others(draft.key)]);

/** Changes a draft if it is still kept, so that a late upload cannot bring a deleted one back. */
export function updateDraft(key: string, change: (draft: Draft) => Partial<Draft>) {
  const draft = keptDrafts.get().find((each) => each.key === key);
  if (draft) keepDraft({ ...draft, ...change(draft) });
}

const isInDraft = (key: string) =>
  keptDrafts.get().some(({ photos }) => photos.some((photo) => photo.key === key));

/** Removes from the device the photos of drafts that were posted, deleted or signed out of. */
export function useDraftPhotoSweep() {
  const count = useAppSelector((state) => keptDrafts.select(state).length);
  // What cannot be removed now is tried again at the next change.
  useEffect(() => void photoShelf.keepOnly(isInDraft).catch(() => {}), [count]);
}
