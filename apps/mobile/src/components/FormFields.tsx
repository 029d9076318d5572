import { useController, useFormState, type Control, type FieldValues, type Path } from 'react-hook-form';

import { Callout } from './Callout';
import { Field, TextField, type FieldProps, type TextFieldProps } from './Field';
import { Pill, PillRow } from './Pill';
import type { Choice } from './Segments';

type Bound<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** One of several, as pills. A second tap clears an optional choice to the empty string. */
export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...rest
}: Bound<Values, Output> & FieldProps & { options: Choice<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...rest}>
      <PillRow wrap label={rest.label}>
        {options.map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            selected={field.value === value}
            onPress={() => field.onChange(rest.optional && field.value === value ? '' : value)}
          />
        ))}
      </PillRow>
    </Field>
  );
}

/** The part of a refusal that belongs to no field. See `showServerErrors`. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, 'control'>) {
  const { errors } = useFormState({ control });
  return <Callout message={errors.root?.server?.message} />;
}
