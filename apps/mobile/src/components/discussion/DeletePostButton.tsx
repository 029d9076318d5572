import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostDeletion } from '@/hooks/discussion/usePostDeletion';
import { kindOfPost, type ThreadPost } from '@/lib/discussion/thread-post';

import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';

export function DeletePostButton({ post }: { post: ThreadPost }) {
  const { t } = useTranslation(['discussion', 'common']);
  const [isAsking, setAsking] = useState(false);
  const remove = usePostDeletion(post);
  const label = t(`${kindOfPost(post)}.delete`);
  return (
    <>
      <IconButton bare icon="trash-outline" ink="muted" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          danger
          title={label}
          message={t('irreversible')}
          confirmLabel={t('common:delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
