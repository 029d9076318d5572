import { keptValue } from '../store/kept-value';
import { changedFields, changesOf, type Edit } from './edit';

const drafts = keptValue('member', 'form-drafts');

export const readFormDraft = (slot: string) => drafts.get()[slot];

/** How many forms hold text that was never sent. */
export const countFormDrafts = () =>
  Object.values(drafts.get()).filter(({ fields }) => fields.text !== '').length;

export function dropFormDraft(slot: string) {
  const { [slot]: dropped, ...others } = drafts.get();
  if (dropped) drafts.set(others);
}

/** Keeps the changed fields, with the key that would post them and the revision that they were made on. */
export function keepFormDraft(slot: string, edit: Edit, basis: { key: string; revision?: number }) {
  if (changesOf(edit).length === 0) return dropFormDraft(slot);
  drafts.set({ ...drafts.get(), [slot]: { ...basis, fields: changedFields(edit), replaced: edit.replaced } });
}
