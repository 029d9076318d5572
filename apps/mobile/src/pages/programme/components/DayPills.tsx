import { shiftDate } from '@city-guide/contract/guide/city-time';
import { useTranslation } from 'react-i18next';

import { Pill, PillRow } from '@/components/Pill';
import { useFormat } from '@/hooks/useCity';
import { WEEKDAY_AND_DAY, writeDate } from '@/lib/guide/calendar';

const DAYS_AT_HAND = 14;

type Props = { today: string; value: string; onChange: (date: string) => void };

/** The next two weeks. A later date, chosen from the calendar, comes first. */
export function DayPills({ today, value, onChange }: Props) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const near = Array.from({ length: DAYS_AT_HAND }, (_, offset) => shiftDate(today, offset));
  const names = { [today]: t('today'), [shiftDate(today, 1)]: t('tomorrow') };
  return (
    <PillRow>
      {(near.includes(value) ? near : [value, ...near]).map((date) => (
        <Pill
          key={date}
          label={names[date] ?? writeDate(format, date, WEEKDAY_AND_DAY)}
          selected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </PillRow>
  );
}
