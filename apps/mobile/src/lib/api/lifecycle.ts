import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { backend } from './backend';
import type { Tag } from './tags';

type State = Parameters<typeof backend.util.selectInvalidatedBy>[0];
type Dispatch = ThunkDispatch<State, unknown, UnknownAction>;
type Lifecycle<Reply> = { dispatch: Dispatch; queryFulfilled: Promise<{ data: Reply }> };

/** For `onQueryStarted`: acts on each answer. A failure is left to whoever made the call. */
export const onReply =
  <Reply>(act: (reply: Reply, dispatch: Dispatch) => unknown) =>
  (_arg: unknown, { dispatch, queryFulfilled }: Lifecycle<Reply>) =>
    queryFulfilled.then(
      ({ data }) => void act(data, dispatch),
      () => {},
    );

/**
 * For `onQueryStarted`: shows a change at once through `updateQueryData`, and takes it back if it fails. Changes
 * made on top of it are lifted off first and then made again, so that each is undone from the state that it made.
 */
export function optimistically<Arg>(
  patch: (arg: Arg) => ThunkAction<{ undo: () => void }, State, unknown, UnknownAction>,
) {
  const shown: { arg: Arg; undo: () => void; isSaved?: boolean }[] = [];
  return async (arg: Arg, { dispatch, queryFulfilled }: Lifecycle<unknown>) => {
    const change: (typeof shown)[number] = { arg, undo: dispatch(patch(arg)).undo };
    shown.push(change);
    const [{ status }] = await Promise.allSettled([queryFulfilled]);
    change.isSaved = status === 'fulfilled';
    if (!change.isSaved) {
      const lifted = shown.splice(shown.indexOf(change));
      for (const each of [...lifted].reverse()) each.undo();
      for (const later of lifted.slice(1)) {
        later.undo = dispatch(patch(later.arg)).undo;
        shown.push(later);
      }
    }
    while (shown[0]?.isSaved) shown.shift();
  };
}

/** For a read's `onQueryStarted`: outdates other replies when this one differs from the one before it. */
export const onChangedReply =
  <Arg>(tagsOf: (arg: Arg) => Tag[]) =>
  (arg: Arg, lifecycle: Lifecycle<unknown> & { getCacheEntry: () => { data?: unknown } }) => {
    const before = JSON.stringify(lifecycle.getCacheEntry().data);
    const compare = onReply(
      (reply, dispatch) =>
        before && before !== JSON.stringify(reply) && dispatch(backend.util.invalidateTags(tagsOf(arg))),
    );
    return compare(arg, lifecycle);
  };
