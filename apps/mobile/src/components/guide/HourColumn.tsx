import type { ForecastDay } from '@city-guide/contract/guide/forecast';
import { StyleSheet } from 'react-native';

import { writeDegrees } from '@/lib/guide/forecast';

import { AppText } from '../AppText';
import { Column } from '../Stacks';
import { SkyIcon } from './SkyIcon';

export function HourColumn({ hour }: { hour: ForecastDay['hourly'][number] }) {
  return (
    <Column gap="xs" style={look.hour}>
      <AppText variant="caption">{hour.time}</AppText>
      <SkyIcon condition={hour.condition} />
      <AppText variant="label">{writeDegrees(hour.temp)}</AppText>
    </Column>
  );
}

const look = StyleSheet.create({ hour: { alignItems: 'center', minWidth: 40 } });
