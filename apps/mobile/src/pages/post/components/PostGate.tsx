import type { City } from '@city-guide/contract/common/city';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NotLoaded } from '@/components/Loadable';
import { Column } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';

import { useStartingDraft } from '../business/useStartingDraft';
import { AdWizard } from './AdWizard';
import { PostNotice } from './PostNotice';

/** Opens the form, unless the member first needs to know that they have no place left. */
export function PostGate({ city }: { city: City }) {
  const { t } = useTranslation(['post', 'myAds', 'common']);
  const { start, source, isForeign, open, discardChanges } = useStartingDraft(city);

  if (start && !start.limit) {
    return (
      <AdWizard
        key={start.draft.key}
        start={start.draft}
        city={city}
        onResume={open}
        onDiscard={discardChanges}
      />
    );
  }
  return (
    <PostNotice>
      {start?.limit !== undefined && (
        <Column style={{ alignItems: 'center' }}>
          <EmptyState
            icon="albums-outline"
            title={t('limit.title', { max: start.limit })}
            message={t('limit.message')}
            action={{ label: t('limit.manage'), onPress: () => router.dismissTo('/my-ads') }}
          />
          <TextButton label={t('limit.draft')} onPress={() => open(start.draft)} />
        </Column>
      )}
      {!start &&
        (isForeign ? (
          <EmptyState icon="lock-closed-outline" title={t('notYours')} />
        ) : (
          <NotLoaded query={source} />
        ))}
    </PostNotice>
  );
}
