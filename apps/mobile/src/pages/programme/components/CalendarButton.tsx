import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';

import type { CalendarButtonProps } from '../types/programme.types';

/** Dates are `YYYY-MM-DD`. */

export function CalendarButton({ label, value, min, onChange }: CalendarButtonProps) {
  const [isOpen, setOpen] = useState(false);
  // The picker works in UTC, so the phone's own zone cannot shift the day.
  const picker = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date(value),
    minimumDate: new Date(min),
    onValueChange(_event: unknown, date: Date) {
      setOpen(false);
      onChange(date.toISOString().slice(0, 10));
    },
  } as const;
  const open = () => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true));

  return (
    <>
      <IconButton icon="calendar-outline" label={label} onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="inline" themeVariant="light" />
        </Sheet>
      )}
    </>
  );
}
