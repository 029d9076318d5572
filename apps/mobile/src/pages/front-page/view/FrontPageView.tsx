import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AdBanner } from '@/components/guide/AdBanner';
import { Shelf } from '@/components/guide/Shelf';
import { StoryCard } from '@/components/guide/StoryCard';
import { IconButton } from '@/components/IconButton';
import { Loadable } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useFormat } from '@/hooks/useCity';
import { writeDate } from '@/lib/guide/calendar';

import { useFrontPage } from '../business/useFrontPage';
import { FrontSection } from '../components/FrontSection';
import { SiteLogo } from '../components/SiteLogo';
import { TodayCard } from '../components/TodayCard';
import { WeatherStrip } from '../components/WeatherStrip';

export function FrontPageView() {
  const { t } = useTranslation(['guide', 'common']);
  const format = useFormat();
  const { query, city, today } = useFrontPage();
  const eventsTitle = (date: string) =>
    today && date < today ? t('home.savedDay', { date: writeDate(format, date) }) : t('home.today');

  return (
    <Screen
      leading={city?.site?.logo && <SiteLogo {...city.site.logo} />}
      title={city?.site?.name ?? city?.name ?? t('common:tabs.home')}
      actions={
        <IconButton
          icon="medkit-outline"
          ink="danger"
          label={t('emergency.title')}
          onPress={() => router.push('/emergency')}
        />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <Loadable query={query}>
          {({ date, events, news, adSlots }) => (
            <>
              {city?.isSample && (
                <AppText variant="caption" ink="muted">
                  {t('home.sample')}
                </AppText>
              )}
              <WeatherStrip />
              <FrontSection
                title={eventsTitle(date)}
                all={{ pathname: '/events', params: { date, category: '' } }}
                emptyText={events.length === 0 && t('home.noEvents')}
              >
                <Shelf>
                  {events.map((event) => (
                    <TodayCard key={event.id} event={event} />
                  ))}
                </Shelf>
              </FrontSection>
              <FrontSection
                title={t('home.news')}
                all="/news"
                emptyText={news.length === 0 && t('news.empty')}
              >
                {news.map((story) => (
                  <StoryCard key={story.id} story={story} />
                ))}
              </FrontSection>
              <AdBanner slots={adSlots} placement="home" />
            </>
          )}
        </Loadable>
      </ScrollBody>
    </Screen>
  );
}
