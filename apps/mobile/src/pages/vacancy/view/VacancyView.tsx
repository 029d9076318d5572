import { useTranslation } from 'react-i18next';

import { JobDetail } from '@/components/jobs/JobDetail';
import { Screen } from '@/components/Screen';

export function VacancyView() {
  const { t } = useTranslation('jobs');
  return (
    <Screen back="/jobs" title={t('vacancy.single')}>
      <JobDetail kind="vacancy" />
    </Screen>
  );
}
