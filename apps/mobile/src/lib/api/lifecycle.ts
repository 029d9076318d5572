import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { backend } from './backend';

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
