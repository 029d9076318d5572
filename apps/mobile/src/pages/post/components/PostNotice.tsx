import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';

import type { PostTarget } from '../types/post.types';

/** The frame of whatever shows instead of the form. */
export function PostNotice({ children }: { children: ReactNode }) {
  const { t } = useTranslation('post');
  const { edit } = useLocalSearchParams<PostTarget>();
  return (
    <Screen back="/classifieds" title={t(edit ? 'editTitle' : 'title')}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
