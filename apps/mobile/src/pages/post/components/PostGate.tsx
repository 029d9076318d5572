import type { City } from '@city-guide/contract/common/city';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NotLoaded } from '@/components/Loadable';
import { Column } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { isUnsent } from '@/lib/drafts/draft';

import { useStartingDraft } from '../business/useStartingDraft';
import { AdWizard } from './AdWizard';
import { PostNotice } from './PostNotice';

/** Opens the form, unless the member first needs to know that they have no place left. */
export function PostGate({ city }: { city: City }) {
  const { t } = useTranslation('post');
  const { opening, start, limit, ignoreLimit, resume, discard } = useStartingDraft(city);

  if (start && !limit) return <AdWizard start={start} city={city} onResume={resume} onDiscard={discard} />;
  return (
    <PostNotice>
      {start && limit ? (
        <Column style={{ alignItems: 'center' }}>
          <EmptyState
            icon="albums-outline"
            title={t('limit.title', { max: limit })}
            message={t('limit.message')}
            action={{ label: t('limit.manage'), onPress: () => router.dismissTo('/my-ads') }}
          />
          <TextButton label={t(isUnsent(start.draft) ? 'limit.draft' : 'limit.edit')} onPress={ignoreLimit} />
        </Column>
      ) : (
        <NotLoaded query={opening} />
      )}
    </PostNotice>
  );
}
