import { configureStore, Tuple } from '@reduxjs/toolkit';

import type { DraftHolder } from '@/lib/drafts/check-draft';
import { keepDraft } from '@/lib/drafts/drafts';
import { watchTurn } from '@/lib/member/turn';

import type { Start } from '../types/post.types';
import { reducePosting, startPosting, type Posting, type PostingAction } from './posting';

/** One open form. Uploads and requests outlast a render, so they read the state from here. */
export function createPostingStore(start: Start) {
  const isSameTurn = watchTurn();
  const { getState, dispatch, subscribe } = configureStore({
    reducer: (state: Posting | undefined, action: PostingAction) =>
      reducePosting(state ?? startPosting(start), action),
    middleware: () => new Tuple(),
    devTools: false,
  });

  const holder: DraftHolder = {
    current: () => (isSameTurn() ? getState().draft : undefined),
    put: (update) => dispatch({ type: 'synced', ...update }),
  };

  /** Writes the draft to the device now and at each change, and returns the way to stop. */
  function keepOnDevice() {
    let kept: Posting['draft'] | undefined;
    function keep() {
      const draft = holder.current();
      if (draft && draft !== kept) keepDraft({ ...draft, updatedAt: Date.now() });
      kept = draft;
    }
    keep();
    return subscribe(keep);
  }

  return { ...holder, getState, dispatch, subscribe, keepOnDevice };
}

export type PostingStore = ReturnType<typeof createPostingStore>;
