import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignedIn } from '@/hooks/useSignedIn';
import { askToSignIn } from '@/lib/session/prompt';

import { EmptyState } from './EmptyState';

/** Mounts its children for a member. A guest who came by a link is offered Sign-in. */
export function MembersOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  if (useSignedIn()) return children;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('signIn.needed')}
      action={{ label: t('signIn.short'), onPress: askToSignIn }}
    />
  );
}
