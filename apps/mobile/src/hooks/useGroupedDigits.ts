import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { groupDigits, ungroupEdit } from '@/lib/forms/grouped-digits';

import { useFormat } from './useCity';

/** Props that show an input's amount as the city writes it, except while it is being typed. */
export function useGroupedDigits({ value = '', onChangeText, onBlur }: TextInputProps): TextInputProps {
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const written = format.number(0.5).includes(',') ? value.replace(/^(\d+)\.(\d\d?)$/, '$1,$2') : value;
  const shown = typing ? value : groupDigits(written, format.number);
  return {
    value: shown,
    onChangeText(text) {
      setTyping(true);
      onChangeText?.(typing || shown === written ? text : ungroupEdit(shown, text));
    },
    onBlur(event) {
      setTyping(false);
      onBlur?.(event);
    },
  };
}
