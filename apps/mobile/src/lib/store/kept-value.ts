import { store, useAppSelector, type AppState } from '.';
import { valueKept, type KeptScope } from './kept';
import type { Kept } from './stored';

export type KeptValue<Value> = {
  select: (state: AppState) => Value;
  get: () => Value;
  set: (value: Value) => void;
};

/** One of the values that survive a restart. `stored.ts` declares them. */
export function keptValue<Scope extends KeptScope, Name extends keyof Kept[Scope] & string>(
  scope: Scope,
  name: Name,
): KeptValue<Kept[Scope][Name]> {
  const select = ({ kept }: { kept: Kept }) => kept[scope][name];
  return {
    select,
    get: () => select(store.getState()),
    set: (value) => void store.dispatch(valueKept({ scope, name, value })),
  };
}

export const useKept = <Value>(kept: KeptValue<Value>) => useAppSelector(kept.select);
