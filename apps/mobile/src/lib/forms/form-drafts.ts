import { useEffect } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

import { keptValue } from '../store/kept-value';

const drafts = keptValue('member', 'form-drafts');

export const readFormDraft = <Values extends FieldValues>(key: string) =>
  drafts.get()[key] as Partial<Values> | undefined;

/** How many forms hold text that was never sent. */
export const countFormDrafts = () =>
  Object.values(drafts.get()).filter((values) => values.text !== '').length;

function keep(key: string, values?: FieldValues) {
  const { [key]: _earlier, ...others } = drafts.get();
  drafts.set(values ? { ...others, [key]: { ...values } } : others);
}

/** Keeps what is typed in a form on the device, until the returned function says that it was sent. */
export function useFormDraft<Values extends FieldValues>(key: string, subscribe: UseFormSubscribe<Values>) {
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ name, values }) => name && keep(key, values) }),
    [key, subscribe],
  );
  return () => keep(key);
}
