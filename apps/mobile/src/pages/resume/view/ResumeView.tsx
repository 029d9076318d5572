import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';
import { JobDetail } from '@/pages/job-posts';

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
