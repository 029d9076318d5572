import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundView() {
  const { t } = useTranslation();
  return (
    <Screen back>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
