import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NotLoaded } from '@/components/Loadable';
import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useJobPost } from '@/hooks/jobs/useJobPost';
import { useCity } from '@/hooks/useCity';
import { useMember } from '@/hooks/useMember';
import type { JobKind } from '@/lib/jobs/jobs.types';

import { JobForm } from '../components/JobForm';

function FormWhenReady({ kind }: { kind: JobKind }) {
  const { t } = useTranslation('jobs', { keyPrefix: 'employersOnly' });
  const city = useCity();
  const member = useMember();
  const query = useJobPost(kind);

  if (kind === 'vacancy' && member?.isEmployer === false) {
    const action = { label: t('action'), onPress: () => router.dismissTo('/more') };
    return <EmptyState icon="briefcase-outline" title={t('title')} message={t('message')} action={action} />;
  }
  if (city && (query.isUninitialized || query.currentData))
    return <JobForm kind={kind} city={city} post={query.currentData} />;
  return (
    <ScrollBody>
      <NotLoaded query={query} />
    </ScrollBody>
  );
}

export function PostJobView() {
  const { t } = useTranslation('jobs');
  const params = useLocalSearchParams<{ kind?: string; id?: string }>();
  const kind = params.kind === 'vacancy' ? 'vacancy' : 'resume';
  return (
    <Screen back="/my-posts" title={t(`${kind}.${params.id ? 'edit' : 'post'}`)}>
      <MembersOnly>
        <FormWhenReady kind={kind} />
      </MembersOnly>
    </Screen>
  );
}
