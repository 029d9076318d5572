import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { store, type AppState } from '.';

export type Sendable<Arg, Result> = {
  initiate: (
    arg: Arg,
    options: { track: boolean },
  ) => ThunkAction<Result, AppState, undefined, UnknownAction>;
};

/** Calls a `write` endpoint from outside a component. Nothing of the call stays in the store. */
export const send = <Arg, Result>(endpoint: Sendable<Arg, Result>, arg: NoInfer<Arg>) =>
  store.dispatch(endpoint.initiate(arg, { track: false }));
