import { changedFields } from '../forms/edit';
import { keptValue } from '../store/kept-value';
import { editOf, hasChanges, hasContent, isUnsent, valuesFrom, type Draft } from './draft';

/** The latest first. */
export const keptDrafts = keptValue('member', 'drafts');

export const findDraft = (key?: string) => keptDrafts.get().find((draft) => draft.key === key);

export const findDraftOfAd = (id: string) => keptDrafts.get().find(({ ad }) => ad?.id === id);

const others = (key: string) => keptDrafts.get().filter((draft) => draft.key !== key);

export const dropDraft = (key: string) => keptDrafts.set(others(key));

/** A draft is kept whole, so that it opens offline. Of a posted ad only the changed fields are. */
function worthKeeping(draft: Draft): Draft[] {
  if (!draft.ad) return draft.mayBePosted || (hasChanges(draft) && hasContent(draft)) ? [draft] : [];
  if (isUnsent(draft)) return [draft];
  if (!hasChanges(draft) || draft.ad.status === 'sold') return [];
  const changed = changedFields(editOf(draft));
  return [{ ...draft, values: valuesFrom(changed), photos: 'photoIds' in changed ? draft.photos : [] }];
}

export const keepDraft = (draft: Draft) =>
  keptDrafts.set(
    [...worthKeeping(draft), ...others(draft.key)].sort((one, other) => other.updatedAt - one.updatedAt),
  );
