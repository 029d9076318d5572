import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';

import { NoticeList } from '../components/NoticeList';

export function InboxView() {
  const { t } = useTranslation('inbox');
  return (
    <Screen back="/classifieds" title={t('title')}>
      <MembersOnly>
        <NoticeList />
      </MembersOnly>
    </Screen>
  );
}
