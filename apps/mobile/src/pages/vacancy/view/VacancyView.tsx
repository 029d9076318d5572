import { useTranslation } from 'react-i18next';

import { JobDetail } from '@/components/jobs/JobDetail';
import { Screen } from '@/components/Screen';
import { useJobDetail } from '@/hooks/jobs/useJobDetail';

export function VacancyView() {
  const { t } = useTranslation('jobs');
  const detail = useJobDetail('vacancy');
  return (
    <Screen back="/jobs" title={t('vacancy.single')}>
      <JobDetail {...detail} />
    </Screen>
  );
}
