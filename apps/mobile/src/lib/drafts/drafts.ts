import { keptValue } from '../store/kept-value';
import type { Kept } from '../store/stored';

/** An unsent ad, or an unsent change to one. */
export type Draft = Kept['member']['drafts'][number];
export type DraftValues = Draft['values'];
export type DraftPhoto = Draft['photos'][number];

/** The latest first. */
export const keptDrafts = keptValue('member', 'drafts');

const others = (key: string) => keptDrafts.get().filter((draft) => draft.key !== key);

export const dropDraft = (key: string) => keptDrafts.set(others(key));

export const keepDraft = (draft: Draft) =>
  keptDrafts.set([{ ...draft, updatedAt: Date.now() }, ...others(draft.key)]);

/** Changes a draft if it is still kept, so that a late upload cannot bring a deleted one back. */
export function updateDraft(key: string, change: (draft: Draft) => Partial<Draft>) {
  const draft = keptDrafts.get().find((each) => each.key === key);
  if (draft) keepDraft({ ...draft, ...change(draft) });
}
