import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';

import { usePostDeletion } from '../business/usePostDeletion';
import { kindOfPost, type ThreadPost } from '../types/post';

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
