import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Badge } from '@/components/Badge';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { JobSummary } from '@/components/jobs/JobSummary';
import { Row } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import { useFormat } from '@/hooks/useCity';
import type { JobKind, JobPost } from '@/lib/jobs/jobs.types';
import { openJobForm, openJobPost } from '@/lib/jobs/links';
import { showFailure } from '@/lib/toast';

import { usePostMoves } from '../business/useOwnPosts';

const TONES = {
  pending: 'warning',
  active: 'success',
  closed: 'neutral',
  expired: 'neutral',
  hidden: 'neutral',
} as const;

export function OwnPostCard({ kind, post }: { kind: JobKind; post: JobPost }) {
  const { t } = useTranslation(['jobs', 'common', 'posts']);
  const format = useFormat();
  const { id, status, rejectionReason } = post;
  const { move, isMoving } = usePostMoves(kind, id);
  const [asked, ask] = useState<'close' | 'delete'>();
  const [title, expiresAt] = 'position' in post ? [post.position, null] : [post.title, post.expiresAt];
  const hasEnded = status === 'closed' || status === 'expired';
  const isEditable = !hasEnded && !rejectionReason;
  const toggle = status === 'hidden' ? 'show' : 'hide';
  const label =
    status === 'active' && expiresAt
      ? t('mine.until', { date: format.day(expiresAt) })
      : t(`posts:status.${status}`);
  const button = (text: string, onPress: () => unknown) => (
    <ActionButton small kind="secondary" label={text} disabled={isMoving} onPress={onPress} />
  );

  return (
    <View role="article" aria-label={title}>
      <Card>
        <Tappable role="link" onPress={() => openJobPost(kind, id)}>
          <JobSummary post={post} />
        </Tappable>
        <Badge label={label} tone={rejectionReason ? 'danger' : TONES[status]} />
        <Callout message={rejectionReason} />
        <Row wrap>
          {hasEnded && (
            <ActionButton
              small
              label={t(rejectionReason ? 'mine.fix' : 'mine.repost')}
              onPress={() => openJobForm(kind, id)}
            />
          )}
          {isEditable && button(t('common:edit'), () => openJobForm(kind, id))}
          {isEditable && kind === 'vacancy' && button(t('mine.close.action'), () => ask('close'))}
          {isEditable &&
            kind === 'resume' &&
            button(t(`mine.${toggle}`), () => move(toggle).catch(showFailure))}
          {button(t('common:delete'), () => ask('delete'))}
        </Row>
      </Card>
      {asked && (
        <ConfirmSheet
          title={t(`mine.${asked}.title`)}
          message={t(`mine.${asked}.message`, { title })}
          confirmLabel={t(`mine.${asked}.confirm`)}
          danger={asked === 'delete'}
          onConfirm={() => move(asked)}
          onClose={() => ask(undefined)}
        />
      )}
    </View>
  );
}
