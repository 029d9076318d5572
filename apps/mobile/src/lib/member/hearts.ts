import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { store, type AppState } from '../store';
import { showFailure } from '../toast';
import { asMember } from './as-member';

export type HeartTap<Item = { id: string }> = { item: Item; isOn: boolean };

/** Which ads or places the member has given a heart, and the way to change that. */
export type Hearts<Item = { id: string }> = { has: (item: Item) => boolean; toggle: (item: Item) => unknown };

type Endpoint<Item> = {
  initiate: (
    tap: HeartTap<Item>,
    options: { track: boolean },
  ) => ThunkAction<{ unwrap: () => Promise<unknown> }, AppState, undefined, UnknownAction>;
};

/** A guest is asked to sign in first. The endpoint shows the tap `optimistically`, and a failure is told. */
export function heartsOf<Item extends { id: string }>(
  endpoint: Endpoint<Item>,
  ids: string[] = [],
): Hearts<Item> {
  const has = ({ id }: Item) => ids.includes(id);
  const send = (item: Item) =>
    store.dispatch(endpoint.initiate({ item, isOn: !has(item) }, { track: false })).unwrap();
  return { has, toggle: (item) => asMember(() => send(item).catch(showFailure)) };
}
