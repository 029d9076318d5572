import type { ReactNode } from 'react';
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

/** The present temperature and sky, or those of the forecast's first day if that is not today. */
export function WeatherNow({ outlook: { current, day, isToday }, onPress, children }: Props) {
  const format = useFormat();
  return (
    <Card onPress={onPress} style={look.card}>
      <Row gap="md">
        <SkyIcon condition={current.condition} size={36} />
        <Column grow>
          <AppText variant="display">{writeDegrees(current.temp)}</AppText>
          <AppText variant="label">{writeSky(current.condition)}</AppText>
          <AppText variant="caption">
            {isToday ? writeRange(day) : writeDate(format, day.date, WEEKDAY_AND_DAY)}
          </AppText>
        </Column>
        {children}
      </Row>
    </Card>
  );
}

const look = StyleSheet.create({
  card: { backgroundColor: palette.accent, borderColor: palette.accent, borderRadius: radius.listCard },
});
