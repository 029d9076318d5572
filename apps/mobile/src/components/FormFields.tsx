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

export type ChoiceFieldProps = FieldProps & { options: Choice<string>[] };

/** One of several, as pills. A second tap clears an optional choice to the empty string. */
export function ChoiceField({
  options,
  value: chosen,
  onChange,
  ...rest
}: ChoiceFieldProps & { value: string; onChange: (value: string) => void }) {
  return (
    <Field {...rest}>
      <PillRow wrap label={rest.label}>
        {options.map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            selected={chosen === value}
            onPress={() => onChange(rest.optional && chosen === value ? '' : value)}
          />
        ))}
      </PillRow>
    </Field>
  );
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & ChoiceFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

/** The part of a refusal that belongs to no field. See `showServerErrors`. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, 'control'>) {
  const { errors } = useFormState({ control });
  return <Callout message={errors.root?.server?.message} />;
}
