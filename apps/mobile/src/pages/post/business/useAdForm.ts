import type { City } from '@city-guide/contract/common/city';
import type { FieldFault } from '@city-guide/contract/common/problem';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type Path } from 'react-hook-form';

import type { DraftValues } from '@/lib/drafts/drafts';

import { suggestTitle } from './draft-values';
import { useAdReader } from './useAdReader';
import type { DraftHandle } from './useDraft';

const asField = (path: string) => path as Path<DraftValues>;

/** The wizard's fields: saved while typing, with a suggested title and errors that go as they are fixed. */
export function useAdForm({ draft, change }: DraftHandle, city: City) {
  const form = useForm<DraftValues>({ defaultValues: draft.values });
  const suggestion = useRef(suggestTitle(draft.values));
  const flagged = useRef<string[]>([]);

  const read = useAdReader(city);
  const faults = () => read(form.getValues()).faults;

  function showFaults(found: FieldFault[], { focus }: { focus: boolean }) {
    form.clearErrors();
    flagged.current = found.map(({ path }) => path);
    for (const { path, message } of found) form.setError(asField(path), { message });
    if (focus && found[0]) form.setFocus(asField(found[0].path));
  }

  const onChange = useEffectEvent(() => {
    const values = form.getValues();
    const [previous, next] = [suggestion.current, suggestTitle(values)];
    suggestion.current = next;
    // The title follows make, model and year until the seller writes their own.
    if (next !== previous && (values.title === previous || values.title === '')) form.setValue('title', next);
    const typed = form.getValues();
    change({ values: { ...typed, vehicle: { ...typed.vehicle }, attributes: { ...typed.attributes } } });
    if (flagged.current.length > 0) {
      showFaults(
        faults().filter(({ path }) => flagged.current.includes(path)),
        { focus: false },
      );
    }
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && onChange() }),
    [form],
  );

  return { form, faults, showFaults };
}
