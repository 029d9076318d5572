import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { HourColumn } from '@/components/guide/HourColumn';
import { WeatherNow } from '@/components/guide/WeatherNow';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Skeleton } from '@/components/Skeleton';
import { useFormat } from '@/hooks/useCity';
import { space } from '@/theme';

import { useWeather } from '../business/useWeather';
import { WeekCard } from '../components/WeekCard';

export function WeatherView() {
  const { t } = useTranslation(['weather', 'common']);
  const format = useFormat();
  const { outlook, hasFailed, refresh } = useWeather();
  const retry = { label: t('common:retry'), onPress: () => refresh() };

  return (
    <Screen back title={t('title')}>
      <ScrollBody onRefresh={refresh}>
        {outlook && (
          <>
            <AppText variant="meta" ink={hasFailed ? 'warning' : 'muted'}>
              {t(hasFailed ? 'saved' : 'updated', { time: format.dayAndTime(outlook.updatedAt) })}
            </AppText>
            {!outlook.isPast && <WeatherNow outlook={outlook} />}
            {outlook.hours.length > 0 && (
              <Card title={t('hourly')}>
                <ScrollView
                  horizontal
                  tabIndex={0}
                  showsHorizontalScrollIndicator={false}
                  contentContainerStyle={look.hours}
                >
                  {outlook.hours.map((hour) => (
                    <HourColumn key={hour.key} hour={hour} />
                  ))}
                </ScrollView>
              </Card>
            )}
            <WeekCard outlook={outlook} />
          </>
        )}
        {!outlook && !hasFailed && <Skeleton />}
        {!outlook && hasFailed && (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('unavailable')}
            message={t('unavailableHint')}
            action={retry}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const look = StyleSheet.create({ hours: { gap: space.md } });
