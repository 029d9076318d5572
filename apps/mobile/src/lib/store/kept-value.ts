import { store, useAppSelector, type AppState } from '.';
import { valueKept, type KeptScope } from './kept';

export type KeptValue<Value> = {
  select: (state: AppState) => Value;
  get: () => Value;
  set: (value: Value) => void;
};

/** Declares a small JSON value that survives a restart. Give it a new name when its shape changes. */
export function defineKept<Value>(scope: KeptScope, name: string, initial: Value): KeptValue<Value> {
  const select = (state: AppState) => (state.kept[scope][name] as Value | undefined) ?? initial;
  return {
    select,
    get: () => select(store.getState()),
    set: (value) => void store.dispatch(valueKept({ scope, name, value })),
  };
}

export const useKept = <Value>(kept: KeptValue<Value>) => useAppSelector(kept.select);
