import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { MembersOnly } from '@/components/MembersOnly';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { asMember } from '@/lib/member/as-member';

import { useAdActions } from '../business/useAdActions';
import { FRESH_FOR_MS, useMyAds } from '../business/useMyAds';
import { DeviceDraftCard } from '../components/DeviceDraftCard';
import { MyAdsHeader } from '../components/MyAdsHeader';
import { OwnAdCard } from '../components/OwnAdCard';
import { QuestionSheet } from '../components/QuestionSheet';

const post = () => asMember(() => router.push('/post'));

function OwnAds() {
  const { t } = useTranslation(['myAds', 'board']);
  const mine = useMyAds();
  const actions = useAdActions();
  const action = mine.group === 'current' ? { label: t('board:post'), onPress: post } : undefined;
  return (
    <>
      <QueryList
        query={mine.ads}
        items={mine.rows}
        renderItem={(row) =>
          'ad' in row ? (
            <OwnAdCard
              ad={row.ad}
              hasUnsent={row.hasUnsent}
              actions={actions}
              isBanned={Boolean(mine.banReason)}
            />
          ) : (
            <DeviceDraftCard draft={row.draft} actions={actions} />
          )
        }
        header={<MyAdsHeader mine={mine} />}
        empty={{ icon: 'albums-outline', title: t(`empty.${mine.group}`), action }}
        maxAgeMs={FRESH_FOR_MS}
        onRefresh={mine.refreshSummary}
      />
      {actions.question && <QuestionSheet question={actions.question} actions={actions} />}
    </>
  );
}

export function MyAdsView() {
  const { t } = useTranslation(['myAds', 'board']);
  return (
    <Screen
      back="/classifieds"
      title={t('title')}
      actions={<IconButton icon="add" label={t('board:post')} onPress={post} />}
    >
      <MembersOnly>
        <OwnAds />
      </MembersOnly>
    </Screen>
  );
}
