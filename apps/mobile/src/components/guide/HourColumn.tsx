import { StyleSheet } from 'react-native';

import { writeDegrees, type Outlook } from '@/lib/guide/forecast';

import { AppText } from '../AppText';
import { Column } from '../Stacks';
import { SkyIcon } from './SkyIcon';

export function HourColumn({ hour }: { hour: Outlook['hours'][number] }) {
  return (
    <Column gap="xs" style={look.hour}>
      <AppText variant="caption">{hour.time}</AppText>
      <SkyIcon condition={hour.condition} isNight={hour.isNight} />
      <AppText variant="label">{writeDegrees(hour.temp)}</AppText>
    </Column>
  );
}

const look = StyleSheet.create({ hour: { alignItems: 'center', minWidth: 40 } });
