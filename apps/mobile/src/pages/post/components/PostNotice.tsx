import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';

/** The frame of whatever shows instead of the form. */
export function PostNotice({ children }: { children: ReactNode }) {
  const { t } = useTranslation('post');
  return (
    <Screen back="/classifieds" title={t('title')}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
