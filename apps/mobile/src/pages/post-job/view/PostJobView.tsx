import type { City } from '@city-guide/contract/common/city';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NotLoaded } from '@/components/Loadable';
import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Skeleton } from '@/components/Skeleton';
import { useCity } from '@/hooks/useCity';
import { useMember } from '@/hooks/useMember';
import type { JobKind } from '@/lib/jobs/jobs.types';

import { useJobOpening } from '../business/useJobForm';
import { JobForm } from '../components/JobForm';

type Props = { kind: JobKind; id?: string };

function FormWhenOpen({ kind, id, city }: Props & { city: City }) {
  const opening = useJobOpening(kind, id, city);
  if (opening.currentData) return <JobForm kind={kind} opened={opening.currentData} />;
  return (
    <ScrollBody>
      <NotLoaded query={opening} />
    </ScrollBody>
  );
}

function FormWhenReady({ kind, id }: Props) {
  const { t } = useTranslation('jobs', { keyPrefix: 'employersOnly' });
  const city = useCity();
  const member = useMember();

  if (kind === 'vacancy' && member?.isEmployer === false) {
    const action = { label: t('action'), onPress: () => router.dismissTo('/more') };
    return <EmptyState icon="briefcase-outline" title={t('title')} message={t('message')} action={action} />;
  }
  return city ? <FormWhenOpen kind={kind} id={id} city={city} /> : <Skeleton />;
}

export function PostJobView() {
  const { t } = useTranslation('jobs');
  const params = useLocalSearchParams<{ kind?: string; id?: string }>();
  const kind = params.kind === 'vacancy' ? 'vacancy' : 'resume';
  return (
    <Screen back="/my-posts" title={t(`${kind}.${params.id ? 'edit' : 'post'}`)}>
      <MembersOnly>
        <FormWhenReady kind={kind} id={params.id} />
      </MembersOnly>
    </Screen>
  );
}
