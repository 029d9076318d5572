import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useGroupedDigits } from '@/hooks/useGroupedDigits';

import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './Stacks';

export type FieldProps = { label: string; optional?: boolean; hint?: string; error?: string };

/** A label above a control, and its error or hint below. */
export function Field({ label, optional, hint, error, children }: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <Column gap="sm">
      <AppText variant="label">{optional ? t('optional', { label }) : label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="meta" ink="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="meta" ink="muted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

export type TextFieldProps = FieldProps & InputBoxProps & { unit?: string };

/** With a `unit` or a decimal keypad it holds an amount, which is shown as the city writes it. */
export function TextField({ label, optional, hint, error, unit, ...input }: TextFieldProps) {
  const grouped = useGroupedDigits(input);
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        after={
          unit ? (
            <AppText variant="field" ink="muted">
              {unit}
            </AppText>
          ) : undefined
        }
        {...input}
        {...((unit || input.inputMode === 'decimal') && grouped)}
      />
    </Field>
  );
}
