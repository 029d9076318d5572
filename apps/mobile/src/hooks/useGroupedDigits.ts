import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { groupDigits, ungroupEdit } from '@/lib/forms/grouped-digits';

import { useFormat } from './useCity';

/** Props that show an input's amount as the city groups it, except while it is being typed. */
export function useGroupedDigits({ value = '', onChangeText, onBlur }: TextInputProps): TextInputProps {
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const shown = typing ? value : groupDigits(value, format.number);
  return {
    value: shown,
    onChangeText(text) {
      setTyping(true);
      onChangeText?.(shown === value ? text : ungroupEdit(shown, text));
    },
    onBlur(event) {
      setTyping(false);
      onBlur?.(event);
    },
  };
}
