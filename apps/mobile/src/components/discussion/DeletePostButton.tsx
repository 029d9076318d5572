import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostActions } from '@/hooks/discussion/discussion.types';
import { kindOfPost, type ThreadPost } from '@/lib/discussion/thread-post';

import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';

type Props = { post: ThreadPost; onDelete: PostActions['remove'] };

export function DeletePostButton({ post, onDelete }: Props) {
  const { t } = useTranslation(['discussion', 'common']);
  const [isAsking, setAsking] = useState(false);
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
          onConfirm={() => onDelete(post)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
