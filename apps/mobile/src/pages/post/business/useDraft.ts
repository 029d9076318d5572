import { keepDraft, keptDrafts, type Draft } from '@/lib/drafts/drafts';
import { useKept } from '@/lib/store/kept-value';

/** The form's draft. It is kept on the device from the first change on. */
export function useDraft(start: Draft) {
  const find = (drafts: Draft[]) => drafts.find(({ key }) => key === start.key);
  const kept = find(useKept(keptDrafts));
  const current = () => ({ ...(find(keptDrafts.get()) ?? start), ...(start.ad && { ad: start.ad }) });
  return {
    draft: kept ?? start,
    isKept: kept !== undefined,
    /** The draft as it is now, for work that outlasts a render. */
    current,
    change: (changes: Partial<Draft>) => keepDraft({ ...current(), ...changes }),
  };
}

export type DraftHandle = ReturnType<typeof useDraft>;
