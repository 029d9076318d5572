import { send, type Sendable } from '../store/send';
import { showFailure } from '../toast';
import { asMember } from './as-member';

export type HeartTap<Item = { id: string }> = { item: Item; isOn: boolean };

/** Which ads or places the member has given a heart, and the way to change that. */
export type Hearts<Item = { id: string }> = { has: (item: Item) => boolean; toggle: (item: Item) => unknown };

/** A guest is asked to sign in first. The endpoint shows the tap `optimistically`, and a failure is told. */
export function heartsOf<Item extends { id: string }>(
  endpoint: Sendable<HeartTap<Item>, { unwrap: () => Promise<unknown> }>,
  ids: string[] = [],
): Hearts<Item> {
  const has = ({ id }: Item) => ids.includes(id);
  const tap = (item: Item) => send(endpoint, { item, isOn: !has(item) }).unwrap();
  return { has, toggle: (item) => asMember(() => tap(item).catch(showFailure)) };
}
