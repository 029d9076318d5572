import { useTranslation } from 'react-i18next';

import { JobDetail } from '@/components/jobs/JobDetail';
import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';

export function ResumeView() {
  const { t } = useTranslation('jobs');
  return (
    <Screen back="/jobs" title={t('resume.single')}>
      <MembersOnly>
        <JobDetail kind="resume" />
      </MembersOnly>
    </Screen>
  );
}
