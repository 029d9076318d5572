import type { FieldFault } from '@city-guide/contract/common/problem';
import { use, useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Field, TextField, type TextFieldProps } from '@/components/Field';
import { ChoiceField, type ChoiceFieldProps } from '@/components/FormFields';
import { Pill, PillRow } from '@/components/Pill';
import { ScrollToPart } from '@/components/ScrollBody';
import { space } from '@/theme';

import type { Wizard } from '../business/useAdWizard';

/** `name` is the field's path, as in `vehicle.year`. */
type Bound = { wizard: Wizard; name: string };

const shownRefusals = new WeakSet<FieldFault[]>();

/** Brings a refusal's topmost field into view, with its message and fix. Effects run from the top down. */
function useShownWhenRefused({ wizard: { faults }, name }: Bound) {
  const part = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const scrollToPart = use(ScrollToPart);
  useEffect(() => {
    if (!part.current || shownRefusals.has(faults) || !faults.some(({ path }) => path === name)) return;
    shownRefusals.add(faults);
    scrollToPart?.(part.current, () => input.current?.focus());
  }, [faults, name, scrollToPart]);
  return { part, input };
}

export function DraftText({ wizard, name, ...rest }: Bound & TextFieldProps) {
  const { part, input } = useShownWhenRefused({ wizard, name });
  const { message, fix } = wizard.faultOf(name) ?? {};

  return (
    <View ref={part} style={{ gap: space.sm }}>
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
    </View>
  );
}

export function DraftChoice({ wizard, name, ...rest }: Bound & ChoiceFieldProps) {
  const { part } = useShownWhenRefused({ wizard, name });
  return (
    <View ref={part}>
      <ChoiceField
        value={wizard.fields[name] ?? ''}
        onChange={(value) => wizard.type({ [name]: value })}
        error={wizard.errorOf(name)}
        {...rest}
      />
    </View>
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
