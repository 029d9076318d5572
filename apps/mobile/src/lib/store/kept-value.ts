import { store, useAppSelector, type AppState } from '.';
import { valueKept, type KeptScope } from './kept';
import type { Kept } from './stored';

export type KeptValue<Value> = {
  select: (state: AppState) => Value;
  get: () => Value;
  set: (value: Value) => void;
};

/** What a member left when their sign-in ended waits for them, out of a guest's reach. */
const isOwnerAway = ({ session, kept }: AppState) => !session.token && kept.ownerId !== null;

/** One of the values that survive a restart. `stored.ts` declares them. */
export function keptValue<Scope extends KeptScope, Name extends keyof Kept[Scope] & string>(
  scope: Scope,
  name: Name,
): KeptValue<Kept[Scope][Name]> {
  const select = (state: AppState) => {
    const kept: Kept = isOwnerAway(state) ? { ...state.kept, member: state.kept.guest } : state.kept;
    return kept[scope][name];
  };
  return {
    select,
    get: () => select(store.getState()),
    set(value) {
      const isGuests = scope === 'member' && isOwnerAway(store.getState());
      store.dispatch(valueKept({ scope: isGuests ? 'guest' : scope, name, value }));
    },
  };
}

export const useKept = <Value>(kept: KeptValue<Value>) => useAppSelector(kept.select);
