import { useTranslation } from 'react-i18next';

import { BannerRow, withBannerRow } from '@/components/guide/AdBanner';
import { StoryCard } from '@/components/guide/StoryCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { distinctItems } from '@/lib/guide/guide-backend';

import { useNewsList } from '../business/useNewsList';

export function NewsListView() {
  const { t } = useTranslation('guide');
  return (
    <Screen back title={t('news.title')}>
      <QueryList
        query={useNewsList()}
        items={(data) => withBannerRow(distinctItems(data))}
        renderItem={(story) => (
          <BannerRow hasBanner={story.hasBanner}>
            <StoryCard story={story} />
          </BannerRow>
        )}
        empty={{ icon: 'newspaper-outline', title: t('news.empty'), message: t('news.emptyHint') }}
      />
    </Screen>
  );
}
