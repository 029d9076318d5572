import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { JobDetail } from '@/pages/job-posts';

export function VacancyView() {
  const { t } = useTranslation('jobs');
  return (
    <Screen back="/jobs" title={t('vacancy.single')}>
      <JobDetail kind="vacancy" />
    </Screen>
  );
}
