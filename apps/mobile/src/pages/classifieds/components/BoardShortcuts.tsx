import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { asMember } from '@/lib/member/as-member';

import { useUnreadCount } from '../business/useUnreadCount';

export function BoardShortcuts() {
  const { t } = useTranslation(['saved', 'myAds', 'inbox']);
  const unread = useUnreadCount();
  const open = (path: '/saved' | '/my-ads' | '/inbox') => () => asMember(() => router.push(path));
  return (
    <>
      <IconButton icon="heart-outline" label={t('saved:title')} onPress={open('/saved')} />
      <IconButton icon="albums-outline" label={t('myAds:title')} onPress={open('/my-ads')} />
      <IconButton
        icon="notifications-outline"
        label={t('inbox:title')}
        count={unread}
        onPress={open('/inbox')}
      />
    </>
  );
}
