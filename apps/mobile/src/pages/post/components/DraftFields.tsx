import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/Field';
import { ChoiceField, type ChoiceFieldProps } from '@/components/FormFields';

import type { Wizard } from '../business/useAdWizard';

/** `name` is the field's path, as in `vehicle.year`. */
type Bound = { wizard: Wizard; name: string };

export function DraftText({ wizard, name, ...rest }: Bound & TextFieldProps) {
  const input = useRef<TextInput>(null);
  const { faults, isTypedSince } = wizard;
  useEffect(() => {
    if (!isTypedSince && faults[0]?.path === name) input.current?.focus();
  }, [faults, isTypedSince, name]);

  return (
    <TextField
      ref={input}
      value={wizard.fields[name] ?? ''}
      onChangeText={(text) => wizard.type({ [name]: text })}
      error={wizard.errorOf(name)}
      {...rest}
    />
  );
}

export function DraftChoice({ wizard, name, ...rest }: Bound & ChoiceFieldProps) {
  return (
    <ChoiceField
      value={wizard.fields[name] ?? ''}
      onChange={(value) => wizard.type({ [name]: value })}
      error={wizard.errorOf(name)}
      {...rest}
    />
  );
}
