import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/MembersOnly';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { pageItems } from '@/lib/api/paging';

import { useMyReviews } from '../business/useMyReviews';
import { OwnReviewCard } from '../components/OwnReviewCard';

export function MyReviewsView() {
  const { t } = useTranslation('discussion');
  const query = useMyReviews();
  const browse = { label: t('mine.browse'), onPress: () => router.navigate('/directory') };
  return (
    <Screen back="/more" title={t('mine.title')}>
      <MembersOnly>
        <QueryList
          query={query}
          items={(data) => pageItems(data)}
          renderItem={(review) => <OwnReviewCard review={review} />}
          empty={{
            icon: 'star-outline',
            title: t('mine.empty'),
            message: t('mine.emptyHint'),
            action: browse,
          }}
        />
      </MembersOnly>
    </Screen>
  );
}
