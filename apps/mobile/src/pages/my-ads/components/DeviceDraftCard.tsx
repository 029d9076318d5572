import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Row } from '@/components/Stacks';
import { scopePath } from '@/lib/ads/search-chips';
import type { Draft } from '@/lib/drafts/draft';

import type { AdActions } from '../business/useAdActions';
import { OwnCard } from './OwnCard';

export function DeviceDraftCard({ draft, actions }: { draft: Draft; actions: AdActions }) {
  const { t } = useTranslation(['myAds', 'ad']);
  const title = draft.values.title || scopePath(draft.values) || t('ad:untitled');
  const resume = () => router.push(`/post?draft=${draft.key}`);
  return (
    <OwnCard
      title={title}
      thumbUrl={draft.photos[0]?.uploaded?.thumbUrl}
      status={
        draft.mayBePosted
          ? { label: t('mayBePosted'), tone: 'warning' }
          : { label: t('onDevice'), tone: 'neutral' }
      }
      onOpen={resume}
    >
      <Row wrap>
        <ActionButton small label={t('actions.continue')} onPress={resume} />
        <ActionButton
          small
          kind="secondary"
          label={t('actions.delete')}
          onPress={() => actions.ask({ about: 'delete', title, draft })}
        />
      </Row>
    </OwnCard>
  );
}
