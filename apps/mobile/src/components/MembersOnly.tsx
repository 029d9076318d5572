import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignedIn } from '@/hooks/useSignedIn';
import { useTurn } from '@/lib/member/turn';
import { askToSignIn } from '@/lib/session/prompt';

import { EmptyState } from './EmptyState';

/** Mounts its children afresh for each member. A guest who came by a link is offered Sign-in. */
export function MembersOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const turn = useTurn();
  if (useSignedIn()) return <Fragment key={turn}>{children}</Fragment>;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('signIn.needed')}
      action={{ label: t('signIn.short'), onPress: askToSignIn }}
    />
  );
}
