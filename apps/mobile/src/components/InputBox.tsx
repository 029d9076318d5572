import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { palette, radius, space, typeScale } from '@/theme';

import { Locked } from './Locked';

export type InputBoxProps = TextInputProps & {
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The outlined box of every text input. The box, not the input, shows focus. */
export function InputBox({ invalid, before, after, onFocus, onBlur, ...rest }: InputBoxProps) {
  const [focused, setFocused] = useState(false);
  const isLocked = use(Locked);
  const emphasis = invalid ? palette.danger : focused && palette.text;
  return (
    <View style={[look.box, emphasis && { borderColor: emphasis, boxShadow: `inset 0 0 0 1px ${emphasis}` }]}>
      {before}
      <TextInput
        readOnly={isLocked}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        style={[look.input, rest.multiline && look.multiline]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {after}
    </View>
  );
}

const look = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontFamily: typeScale.field.fontFamily,
    fontSize: typeScale.field.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
});
