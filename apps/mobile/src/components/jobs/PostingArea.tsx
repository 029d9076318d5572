import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { JobKind } from '@/lib/jobs/jobs.types';
import { openJobForm } from '@/lib/jobs/links';

import { FloatingButton } from '../FloatingButton';
import { Column } from '../Stacks';

/** A list with the button that posts one more. No tab bar lifts it here, so it keeps clear of the home bar itself. */
export function PostingArea({ kind, children }: { kind: JobKind; children: ReactNode }) {
  const { t } = useTranslation('jobs');
  return (
    <Column grow style={{ marginBottom: useSafeAreaInsets().bottom }}>
      {children}
      <FloatingButton label={t(`${kind}.post`)} onPress={() => openJobForm(kind)} />
    </Column>
  );
}
