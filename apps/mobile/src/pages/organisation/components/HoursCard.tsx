import { shiftDate } from '@city-guide/contract/guide/city-time';
import { isAllDay, type OpeningSpan } from '@city-guide/contract/guide/opening-hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { useCityClock } from '@/hooks/useCityClock';
import { writeDate } from '@/lib/guide/calendar';

const A_SUNDAY = '2023-01-01';
const TODAY = { variant: 'strong' } as const;
const OTHER_DAY = { ink: 'muted' } as const;
const WEEK = [1, 2, 3, 4, 5, 6, 0];

export function HoursCard({ hours }: { hours: OpeningSpan[] }) {
  const { t } = useTranslation('directory');
  const format = useFormat();
  const { today } = useCityClock();
  const spansOn = (weekday: number) =>
    hours
      .filter((span) => span.weekday === weekday)
      .map((span) => (isAllDay(span) ? t('allDay') : `${span.open}–${span.close}`))
      .sort()
      .join('\n');

  return (
    <Card title={t('hours')}>
      {WEEK.map((weekday) => {
        const emphasis = today && new Date(today).getUTCDay() === weekday ? TODAY : OTHER_DAY;
        return (
          <Row key={weekday} spread wrap style={look.day}>
            <AppText {...emphasis}>
              {writeDate(format, shiftDate(A_SUNDAY, weekday), { weekday: 'long' })}
            </AppText>
            <AppText {...emphasis} style={look.spans}>
              {spansOn(weekday) || t('closedAllDay')}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const look = StyleSheet.create({
  day: { alignItems: 'flex-start' },
  spans: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});
