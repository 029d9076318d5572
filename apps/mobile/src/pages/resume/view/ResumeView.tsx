import { useTranslation } from 'react-i18next';

import { JobDetail } from '@/components/jobs/JobDetail';
import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';
import { useJobDetail } from '@/hooks/jobs/useJobDetail';

export function ResumeView() {
  const { t } = useTranslation('jobs');
  const detail = useJobDetail('resume');
  return (
    <Screen back="/jobs" title={t('resume.single')}>
      <MembersOnly>
        <JobDetail {...detail} />
      </MembersOnly>
    </Screen>
  );
}
