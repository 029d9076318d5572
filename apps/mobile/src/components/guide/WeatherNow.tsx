import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useCity';
import { WEEKDAY_AND_DAY, writeDate } from '@/lib/guide/calendar';
import { writeDegrees, writeRange, writeSky, type Outlook } from '@/lib/guide/forecast';
import { palette, radius } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stacks';
import { SkyIcon } from './SkyIcon';

type Props = { outlook: Outlook; onPress?: () => void; children?: ReactNode };

/** The present temperature and sky, or the first day's range where the forecast has no hour for now. */
export function WeatherNow({ outlook: { current, day, isToday }, onPress, children }: Props) {
  const { t } = useTranslation('weather');
  const format = useFormat();
  const { condition } = current ?? day;
  const span = t('span', { low: writeDegrees(day.tempMin), high: writeDegrees(day.tempMax) });
  const dayName = isToday ? t('today') : writeDate(format, day.date, WEEKDAY_AND_DAY);
  return (
    <Card onPress={onPress} style={look.card}>
      <Row gap="md">
        <SkyIcon condition={condition} isNight={current?.isNight} size={36} />
        <Column grow>
          <AppText variant="display">{current ? writeDegrees(current.temp) : span}</AppText>
          <AppText variant="label">{writeSky(condition)}</AppText>
          <AppText variant="caption">{current && isToday ? writeRange(day) : dayName}</AppText>
        </Column>
        {children}
      </Row>
    </Card>
  );
}

const look = StyleSheet.create({
  card: { backgroundColor: palette.accent, borderColor: palette.accent, borderRadius: radius.listCard },
});
