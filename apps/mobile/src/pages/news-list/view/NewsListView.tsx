import { useTranslation } from 'react-i18next';

import { BannerRow, withBannerRow } from '@/components/guide/AdBanner';
import { StoryCard } from '@/components/guide/StoryCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useAdSlots } from '@/hooks/guide/useAdSlots';
import { pageItems } from '@/lib/api/paging';

import { useNewsList } from '../business/useNewsList';

export function NewsListView() {
  const { t } = useTranslation('guide');
  const slots = useAdSlots();
  return (
    <Screen back title={t('news.title')}>
      <QueryList
        query={useNewsList()}
        items={(data) => withBannerRow(pageItems(data))}
        renderItem={(story) => (
          <BannerRow slots={slots} hasBanner={story.hasBanner}>
            <StoryCard story={story} />
          </BannerRow>
        )}
        empty={{ icon: 'newspaper-outline', title: t('news.empty'), message: t('news.emptyHint') }}
      />
    </Screen>
  );
}
