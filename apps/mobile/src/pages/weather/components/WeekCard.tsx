import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SkyIcon } from '@/components/guide/SkyIcon';
import { Column, Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { WEEKDAY_AND_DAY, writeDate } from '@/lib/guide/calendar';
import { writeDegrees, writeRange, writeSky, type Outlook } from '@/lib/guide/forecast';

export function WeekCard({ outlook: { days, isToday, isPast } }: { outlook: Outlook }) {
  const { t } = useTranslation('weather');
  const format = useFormat();
  return (
    <Card title={isPast ? t('past') : t('week', { count: days.length })}>
      <Column role="list" gap="md">
        {days.map((day, index) => (
          <Row key={day.date} role="listitem" gap="md">
            <SkyIcon condition={day.condition} size={24} />
            <Column grow>
              <AppText variant="strong">
                {isToday && index === 0 ? t('today') : writeDate(format, day.date, WEEKDAY_AND_DAY)}
              </AppText>
              <AppText aria-hidden variant="caption" ink="muted">
                {writeSky(day.condition)}
              </AppText>
            </Column>
            <Row accessible role="img" aria-label={writeRange(day)}>
              <AppText variant="heading">{writeDegrees(day.tempMax)}</AppText>
              <AppText variant="field" ink="muted" style={look.low}>
                {writeDegrees(day.tempMin)}
              </AppText>
            </Row>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const look = StyleSheet.create({ low: { minWidth: 34, textAlign: 'right' } });
