import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { toFailure } from '../failure';

/** Puts a refusal's messages beside their fields. What belongs to no field goes to `<FormError>`. */
export function showServerErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const { fields, message } = toFailure(error);
  const placed = fields.filter(({ path }) => get(form.getValues(), path) !== undefined);
  placed.forEach((fault, index) =>
    form.setError(fault.path as Path<Values>, { message: fault.message }, { shouldFocus: index === 0 }),
  );
  const unplaced = fields.filter((fault) => !placed.includes(fault)).map((fault) => fault.message);
  if (unplaced.length > 0 || fields.length === 0) {
    form.setError('root.server', { message: unplaced.join('\n') || message });
  }
}
