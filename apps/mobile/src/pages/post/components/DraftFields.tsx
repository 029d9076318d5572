import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Field, TextField, type TextFieldProps } from '@/components/Field';
import { ChoiceField, type ChoiceFieldProps } from '@/components/FormFields';
import { Pill, PillRow } from '@/components/Pill';
import { Column } from '@/components/Stacks';

import type { Wizard } from '../business/useAdWizard';

/** `name` is the field's path, as in `vehicle.year`. */
type Bound = { wizard: Wizard; name: string };

export function DraftText({ wizard, name, ...rest }: Bound & TextFieldProps) {
  const input = useRef<TextInput>(null);
  const { faults, isTypedSince } = wizard;
  useEffect(() => {
    if (!isTypedSince && faults[0]?.path === name) input.current?.focus();
  }, [faults, isTypedSince, name]);
  const { message, fix } = wizard.faultOf(name) ?? {};

  return (
    <Column gap="sm">
      <TextField
        ref={input}
        value={wizard.fields[name] ?? ''}
        onChangeText={(text) => wizard.type({ [name]: text })}
        error={message}
        {...rest}
      />
      {fix && (
        <ActionButton
          small
          kind="secondary"
          icon="sparkles-outline"
          label={fix.label}
          onPress={() => wizard.type(fix.values)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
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

/** Any of several. The draft holds them in the options' order, joined by commas. */
export function DraftFeatures({ wizard, name, options, ...rest }: Bound & ChoiceFieldProps) {
  const chosen = wizard.fields[name]?.split(',') ?? [];
  const toggled = (tapped: string) =>
    options
      .map(({ value }) => value)
      .filter((value) => chosen.includes(value) !== (value === tapped))
      .join();
  return (
    <Field error={wizard.errorOf(name)} {...rest}>
      <PillRow wrap label={rest.label}>
        {options.map(({ value, label }) => (
          <Pill
            key={value}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            onPress={() => wizard.type({ [name]: toggled(value) })}
          />
        ))}
      </PillRow>
    </Field>
  );
}
