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

/** For `onQueryStarted`: shows a change at once through `updateQueryData`, and takes it back if it fails. */
export const optimistically =
  <Arg>(patch: (arg: Arg) => ThunkAction<{ undo: () => void }, State, unknown, UnknownAction>) =>
  (arg: Arg, { dispatch, queryFulfilled }: Lifecycle<unknown>) =>
    void queryFulfilled.catch(dispatch(patch(arg)).undo);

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
