import { useRef } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import type { CalendarButtonProps } from '../types/programme.types';

/** Opens the browser's own calendar, which belongs to an input hidden behind the button. */
export function CalendarButton({ label, value, min, onChange }: CalendarButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={value}
        min={min}
        max="2999-12-31"
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', padding: 0, border: 0, opacity: 0 }}
      />
      <IconButton icon="calendar-outline" label={label} onPress={() => input.current?.showPicker()} />
    </View>
  );
}
