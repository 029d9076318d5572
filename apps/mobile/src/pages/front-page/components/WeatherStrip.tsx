import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HourColumn } from '@/components/guide/HourColumn';
import { WeatherNow } from '@/components/guide/WeatherNow';
import { Row } from '@/components/Stacks';
import { useOutlook } from '@/hooks/guide/useOutlook';

const SUMMARY_WIDTH = 235;
const HOUR_WIDTH = 44;
const MOST_HOURS = 6;

export function WeatherStrip() {
  const { t } = useTranslation('weather');
  const outlook = useOutlook();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.max(
    0,
    Math.min(MOST_HOURS, Math.floor((width / fontScale - SUMMARY_WIDTH) / HOUR_WIDTH)),
  );
  const open = () => router.push('/weather');

  if (!outlook || outlook.isPast) {
    return (
      <Card onPress={open}>
        <AppText ink="muted">{t('unavailable')}</AppText>
      </Card>
    );
  }
  const everyOtherHour = outlook.hours.filter((_, index) => index % 2 === 1);
  return (
    <WeatherNow outlook={outlook} onPress={open}>
      <Row gap="xs">
        {everyOtherHour.slice(0, room).map((hour) => (
          <HourColumn key={hour.key} hour={hour} />
        ))}
      </Row>
    </WeatherNow>
  );
}
